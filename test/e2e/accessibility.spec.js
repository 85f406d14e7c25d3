import { AxeBuilder } from '@axe-core/playwright';
import { TOUCH_TARGET } from '../../theme/tokens.js';
import { expect, test } from './support/fixtures.js';
import { visitScreens } from './support/visitScreens.js';

const CONFIGURATIONS = [
  { theme: 'light', largeText: true, viewport: { width: 320, height: 568 } },
  { theme: 'dark', largeText: false, viewport: { width: 390, height: 844 } },
  { theme: 'night', largeText: false, viewport: { width: 768, height: 1024 } },
];

const CONTROL_SELECTOR =
  'main :is(button, input, select, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab])';

const measureControls = (locator) =>
  locator.evaluateAll((controls) =>
    controls.map((control) => ({
      name: control.ariaLabel ?? control.textContent,
      ...control.getBoundingClientRect().toJSON(),
    })),
  );

const areTouching = (first, second) =>
  first.left <= second.right &&
  second.left <= first.right &&
  first.top <= second.bottom &&
  second.top <= first.bottom;

for (const { viewport, ...settings } of CONFIGURATIONS) {
  test.describe(`${settings.theme} theme at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test(
      'every screen passes axe and has full-size, separate targets',
      { tag: '@accessibility' },
      async ({ signedOutApp: app, page }) => {
        await expect(app.getControl('Sign in')).toBeVisible();
        await page.evaluate((values) => window.pipitpoint.stores.settings.setPreferences(values), settings);
        await visitScreens(app, async (screenName) => {
          const { violations } = await new AxeBuilder({ page })
            .include('main')
            .options({ resultTypes: ['violations'] })
            .setLegacyMode()
            .analyze();
          const seriousViolations = violations.filter(
            ({ impact }) => impact === 'serious' || impact === 'critical',
          );
          expect
            .soft(
              seriousViolations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
              screenName,
            )
            .toEqual([]);

          const controls = await measureControls(app.excludeHidden(page.locator(CONTROL_SELECTOR)));
          expect
            .soft(
              controls.filter(({ width, height }) => Math.round(Math.min(width, height)) < TOUCH_TARGET),
              screenName,
            )
            .toEqual([]);
          const buttons = await measureControls(
            app.count.speciesButtons.or(app.getByTestId('last-entry').getByRole('button')),
          );
          const isMisplaced = (button) =>
            button.right > viewport.width ||
            buttons.some((other) => other !== button && areTouching(button, other));
          expect.soft(buttons.filter(isMisplaced), screenName).toEqual([]);
        });
      },
    );
  });
}
