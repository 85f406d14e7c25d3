import { expect, test } from './support/fixtures.js';

test('a route can be renamed, and a station renumbered and moved on the map', async ({ app }) => {
  await app.joinProject();
  await app.openProject();
  await app.pressButtons(/^Stations/, 'Rename route');
  await app.fillFields({ Name: 'ridge trail' });
  await app.pressButtons('Save');
  await expect(app.getText('This project already has a route with that name.')).toBeVisible();
  await app.fillFields({ Name: 'Home loop' });
  await app.pressButtons('Save', /^1\. Trailhead/, 'Change stop number');
  await app.fillFields({ 'Stop number': 3 });
  await app.pressButtons('Save', /^3\. Trailhead/, 'Move on the map');
  await app.count.map.click({ position: { x: 340, y: 200 } });
  await expect(app.getByTestId('station').nth(2)).not.toContainText('45.39000, -76.18000');

  await app.page.reload();
  await app.startSurvey(undefined, { routeName: 'Home loop' });
  await expect(app.getControl('Beaver Pond', 'heading')).toBeVisible();
});

test('choosing another station recentres the map', async ({ app }) => {
  const { count } = app;
  await app.joinProject();
  await app.startSurvey();
  await count.tapSpecies('AMRO');
  await app.pressButtons('Next stop');
  await expect(app.getText('Stop 2 of 6')).toBeVisible();
  const initialCenter = await count.getMapPoint(0);
  await app.pressButtons('Zoom in', 'Choose station', /^Boardwalk/);
  await expect(app.getControl('Boardwalk', 'heading')).toBeVisible();
  await expect.poll(async () => (await count.getMapPoint(0)).x).toBeCloseTo(initialCenter.x, 0);
});
