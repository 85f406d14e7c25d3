import { REFERENCE_LAYOUT } from '../../bench/support/referenceLayout.js';
import { getBearing } from '../../models/geodesy.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.joinProject();
  await app.startSurvey();
});

test('the visible buttons match the benchmark, and only a recent slot changes during a stop', async ({
  app,
}) => {
  const { count } = app;
  const readLayout = () =>
    count.speciesButtons.evaluateAll((buttons) =>
      buttons.map((button) => `${button.dataset.testid} ${button.getBoundingClientRect().y}`),
    );
  await expect(count.speciesButtons).toHaveCount(
    REFERENCE_LAYOUT.gridSlotCount + REFERENCE_LAYOUT.recentSlotCount,
  );
  await expect(count.speciesButtons.first()).toBeInViewport({ ratio: 1 });
  await expect(count.speciesButtons.last()).toBeInViewport({ ratio: 1 });
  expect((await count.map.boundingBox()).height).toBeGreaterThanOrEqual(0.35 * 844);

  const initialLayout = await readLayout();
  await count.tapSpecies('SOSP', 'SOSP');
  await count.searchSpecies('BADO');
  await expect(app.getField('Search species')).toHaveValue('');
  await expect(app.getControl('Barred Owl, 1 at this stop')).toBeVisible();
  expect((await readLayout()).filter((entry, index) => entry !== initialLayout[index])).toEqual([
    expect.stringContaining('BAOW'),
  ]);

  await app.fillFields({ 'Search species': 'coopers' });
  await app.getControl("Keep Cooper's Hawk in the grid", 'checkbox').click();
  await app.pressButtons('Close search', 'Next stop');
  await expect(count.getSpeciesButton('COHA')).toContainText('★');
});

test('the selector and the last-entry bar set detection, count and band', async ({ app }) => {
  await app.getControl('Flyover', 'radio').click();
  await app.count.tapSpecies('AMCR');
  await app.pressButtons('Count: ×1', '2', '5', 'Add one to the count');
  await app.count.tapSpecies('AMRO');
  await app.pressButtons(/^Distance band/);
  await app.getControl('Over 100 m', 'radio').click();
  await app.count.tapMap(30);
  await app.count.tapSpecies('SOSP');
  await app.pressButtons('Detection: Heard');
  await app.getControl('Detection of this entry', 'radiogroup').getByText('Seen').click();
  await expect
    .poll(() => app.count.readObservations())
    .toMatchObject([
      { speciesCode: 'AMCR', detection: 'flyover', count: 26 },
      { speciesCode: 'AMRO', detection: 'heard', distanceBand: 2, distanceM: expect.closeTo(30, -0.5) },
      { speciesCode: 'SOSP', detection: 'seen' },
    ]);
});

test('a long press opens the detail, which refuses an invalid count', async ({ app, page }) => {
  await app.count.getSpeciesButton('AMRO').hover();
  await page.mouse.down();
  await expect(app.getField('Count')).toBeVisible();
  await page.mouse.up();
  for (const value of ['0', '1000', '2.5', '']) {
    await app.fillFields({ Count: value });
    await app.pressButtons('Save');
    await expect(app.getText('Enter a whole number from 1 to 999.')).toBeVisible();
  }
  expect(await app.count.readObservations()).toMatchObject([{ count: 1 }]);

  await app.fillFields({ Count: 4, Note: 'On the fence' });
  await app.selectOption('Distance band', '0–50 m');
  for (const name of ['Seen', 'Female', 'Adult']) await app.getControl(name, 'radio').click();
  await app.pressButtons('Close', 'Keep editing', 'Save');
  await expect(app.getControl('American Robin, 4 at this stop')).toBeVisible();
  expect(await app.count.readObservations()).toMatchObject([
    { count: 4, detection: 'seen', distanceBand: 0, sex: 'female', age: 'adult', comment: 'On the fence' },
  ]);
});

test('pins can be dropped, selected when they overlap, dragged and refused when far', async ({ app }) => {
  const { count } = app;
  await count.dragTo(count.getSpeciesButton('AMRO'), await count.getMapPoint(30));
  await expect(count.mapLabel).toHaveText(/^AMRO: (29|30|31) m E/);
  await count.dragTo(count.getSpeciesButton('SOSP'), await count.getMapPoint(30));
  await expect(count.mapLabel).toHaveText(/^SOSP/);
  await count.tapSpecies('REVI');
  await count.tapPin('SOSP');
  await expect(count.mapLabel).toHaveText(/^SOSP/);
  await count.tapPin('SOSP');
  await expect(count.mapLabel).toHaveText(/^AMRO/);

  await count.dragTo(count.getPin('AMRO'), await count.getMapPoint(75, 270), () =>
    expect(count.mapLabel).toHaveText(/^7\d m W/),
  );
  await expect(app.getControl('Distance band: 50–100 m')).toBeVisible();
  expect((await count.readObservations()).map(({ distanceBand }) => distanceBand)).toEqual([1, 0, undefined]);

  await app.pressButtons('Entries at this stop', /^Red-eyed Vireo/, 'Zoom out');
  await count.tapMap(220, 135);
  await app.pressButtons('Cancel');
  expect((await count.readObservations())[2].lat).toBeUndefined();
  await count.tapMap(220, 135);
  await app.pressButtons('Place pin');
  await expect(app.getControl('Distance band: Over 100 m')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a tap that hits another pin moves no bird, and a far tap asks for confirmation', async ({
    app,
    page,
  }) => {
    const touchMap = (distanceM, degrees) =>
      app.count.getMapPoint(distanceM, degrees).then(({ x, y }) => page.touchscreen.tap(x, y));
    await app.count.tapSpecies('AMRO');
    await touchMap(40);
    await app.count.tapSpecies('SOSP');
    await touchMap(45, 80);
    await expect(app.count.mapLabel).toHaveText(/^AMRO/);
    await app.pressButtons('Zoom out');
    await touchMap(220, 135);
    await app.pressButtons('Place pin');
    await expect
      .poll(() => app.count.readObservations())
      .toMatchObject([{ distanceBand: 0 }, { distanceBand: 2 }]);
  });

  test('overlapping taps of two thumbs add two birds, and the keyboard adds one', async ({
    app,
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    const boxes = await Promise.all(
      ['AMRO', 'REVI'].map((code) => app.count.getSpeciesButton(code).boundingBox()),
    );
    const [left, right] = boxes.map(({ x, y }, id) => ({ id, x: x + 20, y: y + 20 }));
    for (const [type, touchPoints] of [
      ['touchStart', [left]],
      ['touchStart', [left, right]],
      ['touchEnd', [left]],
      ['touchEnd', []],
    ]) {
      await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    }
    await app.count.getSpeciesButton('AMCR').tap();
    await app.count.getSpeciesButton('SOSP').press('Enter');
    await expect
      .poll(async () => (await app.count.readObservations()).map(({ speciesCode }) => speciesCode))
      .toEqual(['AMRO', 'REVI', 'AMCR', 'SOSP']);
  });
});

test('a slipped tap adds one bird, and heading-up mode stores the true bearing', async ({ app }) => {
  const { x, y, width, height } = await app.count.getSpeciesButton('AMRO').boundingBox();
  await app.count.dragTo(app.count.getSpeciesButton('AMRO'), { x: x + width - 8, y: y + height / 2 });
  await app.setConditions({ heading: 120 });
  await app.getControl("Turn the map the way I'm facing", 'switch').click();
  await app.count.tapMap(70, 0);
  await expect(app.count.getPin('AMRO')).toBeVisible();
  const [stop] = await app.readStoredRecords('stops');
  expect(stop.observations).toHaveLength(1);
  expect(getBearing(stop, stop.observations[0])).toBeCloseTo(120, -0.5);
});

test('the timer pauses, survives a restart and flags late entries', async ({ app }) => {
  await app.count.tapSpecies('AMRO', 'SOSP', 'REVI');
  await app.pressButtons('Pause');
  await app.advanceClock(600);
  await app.pressButtons('Resume');
  await app.setConditions({ isAirplaneMode: true });
  await app.advanceClock(180);
  await app.restartAndResume();
  await expect(app.getControl('Song Sparrow, 1 at this stop')).toBeVisible();
  await app.count.tapSpecies('AMRO');
  await app.advanceClock(120);
  await expect(app.getText("Time's up")).toBeVisible();
  await app.count.tapSpecies('AMRO');
  await expect(app.getByTestId('last-entry')).toContainText('Late');
  const [, , , onTime, late] = await app.count.readObservations();
  expect([onTime.minuteOfCount, onTime.late, late.minuteOfCount, late.late]).toEqual([4, undefined, 6, true]);

  await app.pressButtons('Back', 'Keep counting', 'Back', 'Leave');
  await expect(app.getText('Survey in progress')).toBeVisible();
});

test('weak, distant, missing and approximate GPS are explained and never block', async ({ app }) => {
  await app.pressButtons('Next stop', 'Start count');
  await expect(app.getText('You are 300 m from Beaver Pond.')).toBeVisible();
  await app.pressButtons('Use my position', 'Next stop');

  await app.setConditions({ hasGpsSignal: false });
  await app.advanceClock(60);
  await app.pressButtons('Start count');
  await app.advanceClock(10);
  await expect(app.getText('No GPS fix yet.')).toBeVisible();
  await app.setConditions({ locationAccess: 'coarse' });
  await expect(app.getText('Precise location is off.')).toBeVisible();
  await app.pressButtons('Use station', 'Next stop');

  await app.setConditions({ hasGpsSignal: true, locationAccess: 'granted', accuracyM: 800 });
  await app.pressButtons('More', 'Choose station', 'A spot off the route', 'Start count');
  await expect(app.getText('Weak GPS: accurate to only 800 m.')).toBeVisible();
  await app.setConditions({ accuracyM: 60 });
  await expect(app.getText('Weak GPS: accurate to only 60 m.')).toBeVisible();
  await app.setConditions({ accuracyM: 6 });
  await expect(app.getText('Weak GPS')).toHaveCount(0);
  expect((await app.readStoredRecords('stops')).slice(1)).toMatchObject([
    { stationName: 'Beaver Pond', positionSource: 'gps', lat: 45.39, accuracyM: 5 },
    { stationName: 'Cedar Swamp', positionSource: 'station', accuracyM: -1 },
    { stationName: null, positionSource: 'gps', accuracyM: 6 },
  ]);
});

test('arriving at another station offers to count there', async ({ app }) => {
  const [{ stations }] = await app.readStoredRecords('downloads');
  const { lat, lng } = stations.find(({ name }) => name === 'Cedar Swamp');
  await app.pressButtons('Next stop');
  await app.setConditions({ lat, lng });
  await app.pressButtons('Count here');
  await expect(app.getControl('Cedar Swamp', 'heading')).toBeVisible();
  await app.pressButtons('Choose station', /^Boardwalk/);
  await expect
    .poll(() => app.readStoredRecords('stops'))
    .toMatchObject([{ stationName: 'Trailhead' }, { stationName: 'Boardwalk' }]);
});

test('a failed write shows "Not saved", blocks Submit and is retried', async ({ app }) => {
  await app.setConditions({ failsStorageWrites: true });
  await app.count.tapSpecies('AMRO');
  await expect(app.getText('Not saved.')).toBeVisible();
  await app.finishSurvey();
  await app.pressButtons('Submit', 'Yes, submit');
  await expect(app.getText("This phone couldn't save that.")).toBeVisible();
  await expect(app.getText('Checklist submitted.')).toHaveCount(0);

  await app.setConditions({ failsStorageWrites: false });
  await expect(app.getText('Not saved.')).toHaveCount(0);
  expect(await app.count.readObservations()).toHaveLength(1);
  expect(await app.readStoredRecords('surveys')).toMatchObject([{ status: 'in_progress' }]);
});
