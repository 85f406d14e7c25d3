import { readFileSync } from 'node:fs';
import { publishDirectory } from '../../dev/environment/seedProjects.js';
import { controlFaultProxy, firestore, readServerSurveys } from '../support/backend.js';
import { expect, test } from './support/fixtures.js';

test('setup validates its fields, and double taps act once', async ({ app }) => {
  await app.joinProject();
  await app.openProject();
  await app.pressButtons('Start survey');
  await app.fillFields({ Date: '2027-01-02' });
  await expect(app.getText('This date is outside the season')).toBeVisible();
  await app.fillFields({
    Date: '01/02/2027',
    'Start time': '25:00',
    Observers: '',
    'Temperature (°C)': 'warm',
  });
  await app.pressButtons('Start');
  await expect(app.page.getByRole('alert')).toHaveCount(4);
  expect(await app.readStoredRecords('surveys')).toEqual([]);

  await app.fillFields({
    Date: '2027/6/3',
    'Start time': '5:40 am',
    Observers: 2,
    'Temperature (°C)': '-2,5',
  });
  await app.selectOption('Sky', 'Overcast');
  await app.getControl(/Cedar Swamp/, 'radio').click();
  await app.getControl('Start').dblclick({ delay: 60 });
  await expect(app.getControl('Pause')).toBeVisible();
  await app.count.getSpeciesButton('AMRO').dblclick();
  await app.getControl('Next stop').dblclick({ delay: 60 });
  await expect(app.getText('Stop 2 of 6')).toBeVisible();
  await app.getControl('Start count').dblclick({ delay: 60 });
  await expect(app.getControl('Pause')).toBeVisible();
  await app.pressButtons('More', 'Restart count');
  await app.finishSurvey();
  await app.getControl('Yes', 'radio').click();
  await app.getControl('Submit').dblclick({ delay: 60 });
  await expect(app.checklistCard).toContainText('Synced');
  expect(await readServerSurveys(app.userId)).toMatchObject([
    {
      date: '2027-06-03',
      startTime: '05:40',
      observers: 2,
      weather: { temperature: '-2.5', sky: 'overcast' },
      stops: [{ stationName: 'Cedar Swamp', localTime: '05:40', observations: [{}, {}] }],
    },
  ]);
  expect(await app.readStoredRecords('surveys')).toHaveLength(1);

  await app.openProject();
  await app.pressButtons('Start survey');
  await expect(app.getField('Observers')).toHaveValue('2');
});

test('a draft can be corrected, exported and submitted after leaving the project', async ({ app }) => {
  await app.openTab('My checklists');
  await expect(app.getText('No surveys yet.')).toBeVisible();
  await app.openTab('Projects');
  await app.joinProject();
  await app.setConditions({ isAirplaneMode: true });
  await app.startSurvey();
  await app.count.tapSpecies('AMRO', 'SOSP');
  await app.pressButtons('End stop', 'Reopen stop');
  await app.count.tapSpecies('REVI');
  await app.pressButtons('Next stop', 'Start count');
  await app.finishSurvey();
  await expect(app.getByTestId('review-stop')).toContainText(['3 birds, 3 species', 'Nothing detected']);
  await expect(app.getText('Ended early with nothing detected: Beaver Pond.')).toBeVisible();
  await app.pressButtons('More', 'Edit date, time and observers');
  await app.fillFields({ Observers: 3 });
  await app.pressButtons('Save');
  await app.fillFields({ Comment: '=windy, then calm' });
  await app.pressButtons('Save draft');
  await expect(app.checklistCard).toContainText('Draft');

  await app.openProject();
  await app.pressButtons('Leave project', 'Leave', 'Browse projects');
  await expect(app.getText('Connect to browse projects.')).toBeVisible();
  await app.page.reload();
  await app.openTab('My checklists');
  await app.pressButtons(
    /^Valley Point Counts/,
    /^Edit Song Sparrow/,
    'Delete entry',
    'Delete',
    /^Edit American Robin/,
  );
  await app.fillFields({ Count: 900 });
  await app.pressButtons('Pin: Not placed');
  await app.count.tapMap(60);
  await app.pressButtons('Use this position', 'Save');
  await expect(app.getText('High count: 900 American Robin')).toBeVisible();

  const readExport = async (name) => readFileSync(await app.downloadFile('Export', name), 'utf8');
  expect(await readExport(/^Spreadsheet/)).toContain("'=windy, then calm");
  expect((await readExport(/^eBird/)).trim().split('\n')).toEqual([
    expect.stringMatching(/^Red-eyed Vireo,/),
    expect.stringMatching(/^American Robin,.*,900,/),
  ]);
  expect(JSON.parse(await readExport(/^Map data/)).features.length).toBeGreaterThanOrEqual(3);

  await app.submitChecklist();
  await app.pressButtons(/^Valley Point Counts/, 'Return to draft and edit', 'Submit');
  await app.setConditions({ isAirplaneMode: false });
  await expect(app.checklistCard).toContainText('Synced');
  expect(await readServerSurveys(app.userId)).toMatchObject([
    {
      comment: '=windy, then calm',
      observers: 3,
      stops: [
        { observations: [{ count: 900, distanceBand: 1 }, { speciesCode: 'REVI' }] },
        { skipped: false, observations: [] },
      ],
    },
  ]);
  await app.pressButtons(/^Valley Point Counts/);
  await expect(app.getText('A synced checklist is read-only.')).toBeVisible();
  await expect(app.getText('American Robin').last()).toBeAttached();
  await expect(app.getControl(/^Edit /)).toHaveCount(0);
});

test('a protocol update is offered, survives a failure and leaves the running survey unchanged', async ({
  app,
}) => {
  const projectId = `updated-${app.userId}`;
  const publishVersion = (countMinutes) =>
    publishDirectory(firestore, 'dev/projects/frog-call-survey', {
      id: projectId,
      name: 'Wetland update test',
      maxStops: 2,
      countMinutes,
    });
  await publishVersion(3);
  await app.joinProject(projectId);
  await app.startSurvey(projectId);
  await publishVersion(10);
  await app.page.reload();
  const card = app.getProjectCard(projectId);
  await expect(card).toContainText('Update available');
  await controlFaultProxy(app.userId, 'error');
  await app.pressButtons('Update');
  await expect(card).toContainText(/Download failed.*The version on this phone still works/);
  await controlFaultProxy(app.userId, 'none');
  await app.pressButtons('Update');
  await expect(card).toContainText('Ready offline');

  await app.pressButtons('Resume', 'Next stop');
  await expect(app.count.timer).toHaveText('3:00');
  await app.pressButtons('Back');
  await app.openProject(projectId);
  await expect(app.getText('Version 2')).toBeVisible();
  await app.pressButtons('Start survey', 'Start another');
  await expect(
    app.getText('This route has 4 active stations, but a survey can have up to 2 stops.'),
  ).toBeVisible();
  await app.pressButtons('Start');
  await expect(app.count.timer).toHaveText(/^9:\d\d$/);
});

test('a corrupt checklist is reported and hides no other', async ({ app, page }) => {
  await app.joinProject();
  await app.submitCount(['AMRO']);
  await page.evaluate(
    (userId) => localStorage.setItem(`v1/users/${userId}/surveys/corrupt`, '{"id":'),
    app.userId,
  );
  await page.reload();
  await app.openTab('My checklists');
  await expect(app.getText("1 saved record can't be read.")).toBeVisible();
  await expect(app.checklistCard).toContainText('Synced');
});
