import { ATLAS_PROJECT, OWL_PROJECT } from './AppPage.js';
import { createTextFile, expect } from './fixtures.js';

const STATION_FILE = createTextFile(
  'River walk.csv',
  'Name,Latitude,Longitude\nBridge,45.385,-76.168\nOld mill,45.3872,-76.1641\nRapids,45.3861,-76.1598',
);

/** Goes through every screen from a fresh install, and awaits `onScreen(name)` at each. */
export async function visitScreens(app, onScreen) {
  const { count } = app;
  async function visitScreen(name, ...buttonNames) {
    await app.pressButtons(...buttonNames);
    await onScreen(name);
  }

  await app.setClock('2027-06-05T05:30:00-04:00');
  await expect(app.getControl('Sign in')).toBeVisible();
  await visitScreen('sign-in');
  await visitScreen('reset-password', 'Forgot password?');
  await app.goBack();
  await visitScreen('create-account', 'Create account', 'Create account');
  await app.goBack();
  await app.createAccount('Volunteer');
  await expect(app.getText('No projects yet')).toBeVisible();
  await visitScreen('no-projects');
  for (const projectId of [ATLAS_PROJECT, OWL_PROJECT, undefined]) await app.joinProject(projectId);
  await app.openTab('Browse');
  await expect(app.getControl('Join').first()).toBeVisible();
  await visitScreen('browse');

  await app.openTab('My projects');
  await app.openProject();
  await visitScreen('project');
  await visitScreen('stations', /^Stations/);
  await visitScreen('stations-edit', 'Edit');
  await app.chooseStationFile(STATION_FILE);
  await expect(app.getControl('Import 3 stations')).toBeVisible();
  await visitScreen('station-import');
  await app.goBack();
  await app.goBack();
  await app.pressButtons('Save map for offline use', /^Marsh Loop/);
  await expect(app.getByTestId('offline-area')).toContainText('Ready offline');
  await visitScreen('offline-maps');
  await visitScreen('new-offline-area', 'Save a new area');
  await app.goBack();
  await app.goBack();

  await app.pressButtons('Start survey');
  await app.fillFields({ 'Temperature (°C)': 11 });
  await app.selectOption('Sky', 'Clear');
  await visitScreen('setup');
  await app.pressButtons('Start');
  for (const [code, distanceM, degrees] of [
    ['SOSP', 35, 250],
    ['REVI', 75, 300],
    ['OVEN', 85, 140],
    ['AMRO', 70, 50],
  ]) {
    await app.advanceClock(19);
    await count.searchSpecies(code);
    await count.map.scrollIntoViewIfNeeded();
    await count.tapMap(distanceM, degrees);
  }
  await visitScreen('count');
  await visitScreen('flock-size', /^Count:/);
  await app.fillFields({ 'Search species': 'wood' });
  await visitScreen('search');
  await visitScreen('entry', /^Wood Thrush/, 'Edit Wood Thrush');
  await app.pressButtons('Save');
  await app.advanceClock(230);
  await visitScreen('next-stop', 'Next stop');
  await visitScreen('count-menu', 'More');
  await visitScreen('choose-station', 'Choose station');
  await visitScreen('review', 'Close', 'More', 'Finish survey');
  await app.submitChecklist();
  await expect(app.checklistCard).toContainText('Synced');

  await app.startSurvey(OWL_PROJECT);
  await count.searchSpecies('BAOW');
  await count.map.scrollIntoViewIfNeeded();
  await count.tapMap(600, 70);
  await app.advanceClock(160);
  await expect(app.getControl(/Heard again/, 'checkbox')).toBeVisible();
  await visitScreen('owl');
  await app.pressButtons('More', 'Finish survey', 'Save draft');

  await app.setConditions({ isAirplaneMode: true, locationAccess: 'denied' });
  await app.startSurvey(ATLAS_PROJECT, { routeName: 'Square 18VR02' });
  await count.searchSpecies('AMRO');
  await visitScreen('no-location');
  await visitScreen('breeding-codes', /^Breeding code/);
  await app.pressButtons('Close', 'End stop');
  await app.submitChecklist();
  await visitScreen('checklists');
  await app.setConditions({ isAirplaneMode: false });
  await app.openTab('Settings');
  await expect(app.getControl('Link account')).toBeVisible();
  await visitScreen('settings');
  await visitScreen('sign-out', 'Sign out');
  await visitScreen('delete-account', 'Stay signed in', 'Delete account');
}
