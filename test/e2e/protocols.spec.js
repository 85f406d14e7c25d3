import { PNG } from 'pngjs';
import { readServerSurveys } from '../support/backend.js';
import { ATLAS_PROJECT, OWL_PROJECT, ROADSIDE_PROJECT } from './support/AppPage.js';
import { createTextFile, expect, signInOnSecondDevice, test } from './support/fixtures.js';

/** Fails if any pixel of the app has a green or blue component that red on black would not. */
async function expectNightColors(page) {
  const { data } = PNG.sync.read(await page.screenshot({ style: '.controls { display: none }' }));
  expect(data.filter((value, index) => [1, 2].includes(index % 4) && value > 100)).toHaveLength(0);
}

test('an owl route across midnight with a skipped stop reaches the server', async ({ app, page }) => {
  await app.joinProject(OWL_PROJECT);
  await app.setClock('2027-04-10T23:40:00-04:00');
  await app.openProject(OWL_PROJECT);
  await app.pressButtons('Start survey');
  await app.fillFields({ 'Temperature (°C)': '3' });
  await expectNightColors(page);
  await app.pressButtons('Start');
  await expect(app.getText('Stop 1 of 10 · Silent listening')).toBeVisible();
  await app.count.tapSpecies('BAOW');
  await app.advanceClock(150);
  await app.getControl(/Barred Owl.*Heard again/, 'checkbox').click();
  await app.pressButtons('Passing vehicles: 0', 'Passing vehicles: 1', /^Noise/, /^Moderate/, /^Snow depth/);
  await app.fillFields({ 'Snow depth (cm)': '12,5' });
  await expectNightColors(page);
  await app.pressButtons('Save');
  await expect(app.getControl('Barred Owl, 1 at this stop')).toBeVisible();
  await expect(app.getByTestId('online-tile').first()).toHaveCSS('opacity', '1');
  await expectNightColors(page);

  await app.advanceClock(240);
  await app.pressButtons('Next stop', 'Skip');
  await app.fillFields({ 'Reason (optional)': 'Road flooded' });
  await app.pressButtons('Skip station');
  await app.advanceClock(1800);
  await expect(app.getControl('Pine Road 3', 'heading')).toBeVisible();
  await app.count.tapSpecies('GHOW');
  await app.pressButtons('More', /^Review checklist/, /^Edit Barred Owl/, 'Species: Barred Owl');
  await app.fillFields({ 'Search species': 'saw' });
  await app.pressButtons(
    /^Northern Saw-whet Owl/,
    'Save',
    'Change Pine Road 1',
    'Add a missed entry',
    /^Boreal Owl/,
  );
  await app.selectOption('First detected', 'First listening');
  await app.pressButtons('Save', 'Back to the count');
  await app.advanceClock(360);
  await app.finishSurvey();
  await app.pressButtons(/^Weather at the end/);
  await app.fillFields({ 'Temperature (°C)': '-1' });
  await app.pressButtons('Save');
  await expectNightColors(page);
  await app.submitChecklist();
  await expect(app.checklistCard).toContainText(/10 Apr 2027, 23:40.*2 stops counted, 1 skipped.*Synced/);

  expect(await readServerSurveys(app.userId)).toMatchObject([
    {
      date: '2027-04-10',
      weather: { temperature: '3' },
      endWeather: { temperature: '-1' },
      completeChecklist: false,
      stops: [
        {
          localDate: '2027-04-10',
          effortSeconds: 360,
          stopFieldValues: { vehicles: '2', noise: 'moderate', snowDepth: '12.5' },
          observations: [
            { speciesCode: 'NSWO', count: 1, phaseId: 'silent', repeatPhaseIds: ['listening-1'] },
            { speciesCode: 'BOOW', minuteOfCount: 3, phaseId: 'listening-1', late: false },
          ],
        },
        { stationName: 'Pine Road 2', skipped: true, skipReason: 'Road flooded', observations: [] },
        { localDate: '2027-04-11', observations: [{ speciesCode: 'GHOW' }] },
      ],
    },
  ]);
});

test('an atlas checklist records breeding evidence and effort, and restores on a second device', async ({
  app,
  browser,
}) => {
  await app.joinProject(ATLAS_PROJECT);
  await app.setConditions({ locationAccess: 'denied' });
  await app.startSurvey(ATLAS_PROJECT);
  for (const code of ['CF', 'S']) {
    await app.count.tapSpecies('AMRO');
    await app.pressButtons('Breeding code: none');
    await expect(app.page.getByRole('radio')).toHaveCount(20);
    await app.getControl(new RegExp(`^${code} `), 'radio').click();
  }
  await app.advanceClock(5400);
  await expect(app.count.timer).toHaveText(/^1:30:\d\d$/);
  await app.count.tapSpecies('SOSP');
  await app.pressButtons('End stop', 'Type coordinates');
  await app.fillFields({ Latitude: '45.4', Longitude: '-76.2' });
  await app.pressButtons('Save');
  await app.advanceClock(86400);
  await app.pressButtons('End stop');
  await expect(app.getText('long after your last entry')).toBeVisible();
  await app.pressButtons('Change Stop 1', 'Correct the duration');
  await app.fillFields({ Minutes: 95 });
  await app.pressButtons('Save', /^Effort/);
  await app.getControl('Travelling', 'radio').click();
  await app.fillFields({ 'Distance travelled (km)': '2,4' });
  await app.pressButtons('Save');
  await expect(app.getText('Confirmed (CF): Adult carrying food for young')).toBeAttached();
  await app.submitChecklist();
  await expect(app.checklistCard).toContainText('Synced');

  const [survey] = await readServerSurveys(app.userId);
  expect(survey).toMatchObject({ effortType: 'traveling', travelDistanceM: 2400, completeChecklist: true });
  expect(survey.stops).toMatchObject([
    {
      effortSeconds: 5700,
      lat: 45.4,
      accuracyM: -1,
      observations: [{ breedingCode: 'CF' }, { breedingCode: 'S' }, { minuteOfCount: 91, late: false }],
    },
  ]);

  const secondApp = await signInOnSecondDevice(app, browser);
  await expect(secondApp.getProjectCard(ATLAS_PROJECT)).toContainText('Not downloaded');
  await secondApp.openTab('My checklists');
  await secondApp.pressButtons(/^Breeding Bird Atlas/);
  await expect(secondApp.getText('Confirmed (CF)')).toBeAttached();
  await secondApp.page.close();
});

test('an imported 20-stop route can be surveyed offline', async ({ app }) => {
  const rows = ['north', 'south'].flatMap((route) =>
    Array.from({ length: 20 }, (_, index) => `${route};${index + 1};45,${400 + index * 7};-76,2`),
  );
  await app.joinProject(ROADSIDE_PROJECT);
  await app.setConditions({ isAirplaneMode: true });
  await app.openProject(ROADSIDE_PROJECT);
  await app.pressButtons(/^Stations/);
  await app.chooseStationFile(createTextFile('utm.csv', 'name,lat,lon\nA,45.1,-76.1\nB,5026000,407000\n'));
  await expect(app.getText(/^Row 3: /).first()).toBeVisible();
  expect(await app.readStoredRecords('stations')).toEqual([]);
  await app.goBack();

  await app.chooseStationFile(
    createTextFile('stops.csv', ['Our stops', '', 'ROUTE;Stop_Num;Latitude;Longitude', ...rows].join('\r\n')),
  );
  await expect(app.getText('40 stations on 2 routes')).toBeVisible();
  await app.selectOption('Routes to import', 'south');
  await app.pressButtons('Import 20 stations');
  await expect(app.getByTestId('station').first()).toContainText('45.40000, -76.20000');
  await app.goBack();
  await app.pressButtons('Start survey', 'Start');
  await app.getControl('Excessive noise: No', 'checkbox').click();
  for (let number = 1; number <= 20; number += 1) {
    await expect(app.getText(`Stop ${number} of 20`)).toBeVisible();
    await app.count.tapSpecies('AMRO');
    await app.pressButtons(number < 20 ? 'Next stop' : 'Finish');
  }
  await app.submitChecklist();
  await app.setConditions({ isAirplaneMode: false });
  await expect(app.checklistCard).toContainText(/south.*20 stops · 20 birds.*Synced/);
  const [{ stops }] = await readServerSurveys(app.userId);
  expect(stops.map(({ lat }) => lat)).toEqual(
    Array.from({ length: 20 }, (_, index) => Number(`45.${400 + index * 7}`)),
  );
  expect(stops.slice(0, 2).map(({ stopFieldValues }) => stopFieldValues.excessiveNoise)).toEqual([
    'true',
    'false',
  ]);
});
