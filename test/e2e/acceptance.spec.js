import { getDistanceM } from '../../models/geodesy.js';
import {
  controlFaultProxy,
  controlProvider,
  firestore,
  readCollection,
  readServerSurveys,
} from '../support/backend.js';
import { POINT_COUNT_PROJECT } from './support/AppPage.js';
import { expect, test } from './support/fixtures.js';

const readSpeciesCodes = async (app) =>
  (await app.count.readObservations()).map(({ speciesCode }) => speciesCode);

test('a new account lands on an empty My projects', { tag: '@acceptance-01' }, async ({ app }) => {
  await expect(app.getControl('My projects', 'tab')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getText('No projects yet')).toBeVisible();
  await expect(app.getControl('Browse projects')).toBeVisible();
  await expect
    .poll(async () => (await firestore.doc(`users/${app.userId}`).get()).data())
    .toMatchObject({ id: app.userId, email: app.credentials.email, displayName: 'Test observer' });
});

test(
  'joining downloads the project and its species are searchable',
  { tag: '@acceptance-02' },
  async ({ app }) => {
    const card = app.getProjectCard(POINT_COUNT_PROJECT);
    await app.pressButtons('Browse projects');
    await app.fillFields({ 'Search projects': 'POINT valley' });
    await expect(app.getByTestId(/^project-/)).toHaveCount(1);
    await expect(card).toContainText('Not downloaded');
    await controlFaultProxy(app.userId, 'stall');
    await card.getByRole('button', { name: 'Join' }).click();
    await expect(card).toContainText('Downloading…');
    await expect(card.getByRole('progressbar', { name: 'Download progress' })).toBeVisible();
    await controlFaultProxy(app.userId, 'none');
    await expect(card).toContainText('Ready offline');

    expect((await app.readStoredRecords('downloads'))[0].species.length).toBeGreaterThanOrEqual(150);
    await expect
      .poll(() => readCollection(`users/${app.userId}/memberships`))
      .toMatchObject([{ projectId: POINT_COUNT_PROJECT, downloadedVersion: 1, downloadState: 'ready' }]);
    await app.startSurvey();
    await app.fillFields({ 'Search species': 'bl cap chick' });
    await expect(app.getByTestId('species-result').first()).toContainText('Black-capped Chickadee');
  },
);

test.describe('with a downloaded project', () => {
  test.beforeEach(({ app }) => app.joinProject());

  test(
    'three taps offline are stored and the timer runs',
    { tag: '@acceptance-03' },
    async ({ app, context }) => {
      await context.setOffline(true);
      await app.startSurvey();
      await app.count.tapSpecies('AMRO', 'SOSP', 'REVI');
      await expect.poll(() => readSpeciesCodes(app)).toEqual(['AMRO', 'SOSP', 'REVI']);
      expect((await app.count.readObservations())[0]).toMatchObject({
        count: 1,
        detection: 'heard',
        minuteOfCount: 1,
      });
      await expect(app.getControl('American Robin, 1 at this stop')).toBeVisible();
      await expect(app.count.timer).not.toHaveText(await app.count.timer.textContent());
      await expect(app.count.timer).toHaveText(/^4:\d\d$/);
    },
  );

  test('a pin at 80 m is stored in the 50–100 m band', { tag: '@acceptance-04' }, async ({ app }) => {
    await app.startSurvey();
    await app.count.tapSpecies('AMRO');
    await app.count.tapMap(80, 90);
    await expect(app.getControl('Distance band: 50–100 m')).toBeVisible();
    await expect(app.count.getPin('AMRO')).toBeVisible();
    await app.finishSurvey();
    await app.submitChecklist();
    await expect(app.checklistCard).toContainText('Synced');

    const [stop] = (await readServerSurveys(app.userId))[0].stops;
    const [observation] = stop.observations;
    expect(observation).toMatchObject({ ...(await app.count.readObservations())[0], distanceBand: 1 });
    expect(Math.abs(getDistanceM(stop, observation) - 80)).toBeLessThanOrEqual(1);
    expect(observation.lng).toBeGreaterThan(stop.lng);
  });

  test('setup lists added stations in their new order', { tag: '@acceptance-05' }, async ({ app }) => {
    await app.setConditions({ isAirplaneMode: true });
    await app.openProject();
    await app.pressButtons(/^Stations/, 'New route');
    await app.fillFields({ Name: 'Back forty' });
    await app.pressButtons('Save', 'Add station', 'Use my position');
    await app.fillFields({ Name: 'Gate' });
    await app.pressButtons('Save');
    await app.count.map.click({ position: { x: 280, y: 150 } });
    await app.fillFields({ Name: 'Pond' });
    await app.pressButtons('Save', 'Add station', 'Type coordinates');
    await app.fillFields({ Name: '007', Latitude: '45,395', Longitude: '-76,17' });
    await app.pressButtons('Save', 'Edit', 'Move 007 up');
    await expect(app.getByTestId('station')).toContainText(['1. Gate', '2. 007', '3. Pond']);
    await app.pressButtons('Move 007 up');
    await app.goBack();
    await app.pressButtons('Start survey');
    await expect(app.page.getByRole('radio')).toContainText(['1. 007', '2. Gate', '3. Pond']);

    await app.setConditions({ isAirplaneMode: false });
    await expect
      .poll(async () =>
        (await readCollection(`users/${app.userId}/stations`)).sort(
          (left, right) => left.order - right.order,
        ),
      )
      .toMatchObject([
        { name: '007', lat: 45.395, lng: -76.17 },
        { name: 'Gate', lat: 45.39, lng: -76.18 },
        { name: 'Pond' },
      ]);
  });

  test(
    'a surveyed station refuses deletion and offers Deactivate',
    { tag: '@acceptance-06' },
    async ({ app }) => {
      await app.submitCount(['AMRO']);
      await expect(app.checklistCard).toContainText('Synced');
      await app.openProject();
      await app.pressButtons(/^Stations/, 'Edit', 'Delete Trailhead');
      await expect(app.getText("Trailhead can't be deleted")).toBeVisible();
      await app.pressButtons('Deactivate');
      await expect(app.getByTestId('station').first()).toContainText(/Trailhead.*Inactive/);
      await expect
        .poll(() => readCollection(`users/${app.userId}/stations`))
        .toMatchObject([{ name: 'Trailhead', active: false, usedInSubmitted: true, deleted: false }]);

      await app.pressButtons('Delete Beaver Pond', 'Delete');
      await expect(app.getByTestId('station').nth(1)).toContainText('2. Cedar Swamp');
    },
  );

  test(
    'Next stop moves to the second station with a reset timer',
    { tag: '@acceptance-07' },
    async ({ app }) => {
      await app.startSurvey();
      await app.count.tapSpecies('AMRO');
      await app.advanceClock(300);
      await app.pressButtons('Next stop');
      await expect(app.getControl('Beaver Pond', 'heading')).toBeVisible();
      await expect(app.getText('Stop 2 of 6')).toBeVisible();
      await expect(app.count.mapLabel).toHaveText('300 m NNE (30°) to Beaver Pond');
      await app.advanceClock(240);
      await expect(app.count.timer).toHaveText('5:00');
      await expect(app.getControl('American Robin, 0 at this stop')).toBeVisible();
      await app.pressButtons('Start count');
      await expect(app.count.timer).toHaveText(/^4:\d\d$/);
      expect(await app.readStoredRecords('stops')).toMatchObject([
        { stationName: 'Trailhead', endedAt: expect.any(String) },
        { stationName: 'Beaver Pond', order: 2, endedAt: null },
      ]);
    },
  );

  test('a checklist submitted offline syncs on reconnection', { tag: '@acceptance-08' }, async ({ app }) => {
    await app.setConditions({ isAirplaneMode: true });
    await app.submitCount(['AMRO', 'AMRO', 'SOSP']);
    await app.page.reload();
    await app.openTab('My checklists, 1 not uploaded');
    await expect(app.checklistCard).toContainText("QueuedWill upload when you're back online.");
    expect(await readServerSurveys(app.userId)).toEqual([]);

    await app.setConditions({ isAirplaneMode: false });
    await expect(app.checklistCard).toContainText('Synced');
    const [{ id }] = await app.readStoredRecords('surveys');
    const observations = await app.count.readObservations();
    expect(observations).toHaveLength(3);
    expect(await readServerSurveys(app.userId)).toMatchObject([
      { id, status: 'synced', timeZone: 'America/Toronto', stops: [{ observations }] },
    ]);
  });

  test(
    'five server errors lead to Retry, which then succeeds',
    { tag: '@acceptance-09' },
    async ({ app }) => {
      const countAttempts = async () =>
        (await controlFaultProxy(app.userId)).commits.filter(([name]) => name.includes('/surveys/')).length;
      const readClock = () => app.page.evaluate(() => window.pipitpoint.services.clock.now());
      await controlFaultProxy(app.userId, 'error');
      let earliestFailureAt = await readClock();
      await app.submitCount(['AMRO']);

      for (const [index, delaySeconds] of [30, 120, 600, 3600].entries()) {
        await expect(app.checklistCard).toContainText(
          new RegExp(`The server had a problem. Next try at .* \\(attempt ${index + 2} of 5\\)`),
        );
        const [{ nextAttemptAt }] = await app.readStoredRecords('surveys');
        expect(nextAttemptAt - delaySeconds * 1000).toBeGreaterThanOrEqual(earliestFailureAt);
        expect(nextAttemptAt - delaySeconds * 1000).toBeLessThanOrEqual(await readClock());
        expect(await countAttempts()).toBe(index + 1);
        earliestFailureAt = nextAttemptAt;
        await app.advanceClock(delaySeconds);
      }
      await expect(app.checklistCard).toContainText('Upload failed');
      expect(await countAttempts()).toBe(5);

      await controlFaultProxy(app.userId, 'none');
      await app.getControl('Retry').dblclick();
      await expect(app.checklistCard).toContainText('Synced');
      expect(await countAttempts()).toBe(6);
      expect(await readServerSurveys(app.userId)).toHaveLength(1);
    },
  );

  test('an external refusal leaves the checklist synced', { tag: '@acceptance-10' }, async ({ app }) => {
    const username = app.userId.toLowerCase();
    await app.linkExternalAccount(username);
    await expect(app.getText(`Linked to Demo Bird Lists as ${username}`)).toBeVisible();
    await controlProvider(username, 'refuse');
    await app.submitCount(['AMRO']);
    await expect(app.checklistCard).toContainText(/Synced.*Not sent to your linked account.*refused/);
    expect(await readServerSurveys(app.userId)).toMatchObject([
      { status: 'synced', externalStatus: 'failed' },
    ]);

    await controlProvider(username, 'accept');
    await app.pressButtons('Retry sending');
    await expect(app.checklistCard).toContainText(/Synced.*Sent to your linked account/);
    expect((await controlProvider(username)).checklists).toHaveLength(1);
  });

  test('with location denied the user chooses the position', { tag: '@acceptance-11' }, async ({ app }) => {
    await app.setConditions({ locationAccess: 'denied' });
    await app.startSurvey();
    await expect(app.getText("Location access is off. Choose this stop's position.")).toBeVisible();
    await expect(app.getByTestId('observer')).toHaveCount(0);
    await app.pressButtons('Tap the map');
    await app.count.tapMap(40);
    await app.pressButtons('Next stop', 'Start count', 'Use station');
    await expect(app.getText("Choose this stop's position.")).toHaveCount(0);
    await app.finishSurvey();
    await app.submitChecklist();
    await expect(app.checklistCard).toContainText('Synced');
    expect((await readServerSurveys(app.userId))[0].stops).toMatchObject([
      { accuracyM: -1, positionSource: 'map', lng: expect.closeTo(-76.1795, 4) },
      { accuracyM: -1, positionSource: 'station' },
    ]);
  });

  test('Undo removes only the last entry', { tag: '@acceptance-12' }, async ({ app }) => {
    await app.startSurvey();
    await app.count.tapSpecies('AMRO', 'SOSP');
    await app.pressButtons('Undo last');
    await expect(app.getControl('Song Sparrow, 0 at this stop')).toBeVisible();
    await expect(app.getControl('American Robin, 1 at this stop')).toBeVisible();
    expect(await readSpeciesCodes(app)).toEqual(['AMRO']);
  });
});
