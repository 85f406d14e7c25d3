import { readFileSync } from 'node:fs';
import { expect, test } from '../e2e/support/fixtures.js';
import { visitScreens } from '../e2e/support/visitScreens.js';

/** Lets tiles load and the timer repaint. */
const SETTLE_MS = 1200;

test.use({ deviceScaleFactor: 1.5 });

test('regenerates every image of the user guide', async ({ signedOutApp: app, page }) => {
  const pendingNames = new Set(
    readFileSync('docs/user-guide.md', 'utf8').match(/(?<=images\/)[\w-]+(?=\.png)/g),
  );
  app.credentials.email = 'volunteer@example.org';
  await visitScreens(app, async (name) => {
    if (!pendingNames.delete(name)) return;
    await expect(page.getByRole('alert')).toHaveCount(0);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `docs/images/${name}.png`, style: '.controls { display: none }' });
  });
  expect([...pendingNames]).toEqual([]);
});
