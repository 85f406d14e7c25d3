import { ports } from '../support/backend.js';
import { FROG_PROJECT } from './support/AppPage.js';
import { expect, test } from './support/fixtures.js';

const TILE_URLS = `**/*:${ports.tiles}/**`;

test(
  'birds are placed on saved tiles after a restart, and on the grid outside them',
  { tag: '@offline-maps' },
  async ({ app, page }) => {
    await app.joinProject();
    await app.openProject();
    await app.pressButtons('Save map for offline use', /^Marsh Loop \d+ tiles, about [\d.]+ MB/);
    await expect(app.getByTestId('offline-area')).toContainText('Ready offline');

    await page.route(TILE_URLS, (route) => route.abort());
    await app.setConditions({ isAirplaneMode: true });
    await page.reload();
    await app.startSurvey();
    await expect(app.getByTestId('saved-tile').first()).toHaveCSS('opacity', '1');
    expect((await app.getByTestId('saved-tile').first().boundingBox()).width).toBeGreaterThan(400);
    await expect(app.getText('Generated demo terrain')).toBeVisible();
    await app.count.tapSpecies('AMRO');
    await app.count.tapMap(80);

    await app.pressButtons('Next stop', 'More', 'Choose station', 'A spot off the route');
    await app.setConditions({ lat: 45.6, lng: -76.5 });
    await app.count.tapSpecies('SOSP');
    await app.count.tapMap(30);
    await expect(app.count.getPin('SOSP')).toBeVisible();
    await expect(app.getByTestId(/-tile$/)).toHaveCount(0);
    expect(await app.count.readObservations()).toMatchObject([
      { distanceBand: 1, lat: expect.closeTo(45.39, 4) },
      { distanceBand: 0, lat: expect.closeTo(45.6, 4) },
    ]);
  },
);

test(
  'an area chosen on the map can fail, resume, be renamed and deleted',
  { tag: '@offline-maps' },
  async ({ app, page }) => {
    await app.joinProject(FROG_PROJECT);
    await app.openProject(FROG_PROJECT);
    await app.pressButtons('Save map for offline use');
    await expect(app.getText("This project doesn't offer a map to save.")).toBeVisible();
    await app.pressButtons('OK');
    await app.goBack();

    await app.joinProject();
    await page.route(TILE_URLS, (route) =>
      route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
    );
    await app.openTab('Settings');
    await app.pressButtons(/^Offline maps/, 'Save a new area', ...Array(6).fill('Zoom out'));
    await expect(app.getText('Too large: the limit is 15,000 tiles per area.')).toBeVisible();
    await expect(app.getControl('Save this area')).toBeDisabled();
    await app.pressButtons('Recentre the map', 'Save this area', 'Download');
    const card = app.getByTestId('offline-area');
    await expect(card).toContainText(/Incomplete.*The map server isn't sending the map/);

    await page.unroute(TILE_URLS);
    await app.pressButtons('Resume');
    await expect(card).toContainText('Ready offline');
    await app.pressButtons('Rename');
    await app.fillFields({ Name: 'Home patch' });
    await app.pressButtons('Save');
    await expect(card).toContainText('Home patch');
    await app.pressButtons('Delete', 'Delete');
    await expect(app.getText('No saved maps')).toBeVisible();
  },
);
