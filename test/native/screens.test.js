import { fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pressControls, renderApp, renderCount } from './support/renderApp.js';

const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

test('the account screens render and report a failed connection inline', async () => {
  await renderApp({ isFreshInstall: true });
  fireEvent.changeText(screen.getByLabelText('Email'), 'name@example.org');
  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  await pressControls('Sign in');
  expectText(/Couldn't reach the server/);
  await pressControls('Forgot password?');
  expectText('Send reset link');
});

test('Create account renders', async () => {
  await renderApp({ isFreshInstall: true });
  await pressControls('Create account', 'Create account');
  expectText('Use at least 8 characters.');
});

test('a Windows-1252 station file is imported through the file system', async () => {
  const file = new File(Paths.cache, 'stations.csv');
  file.create({ overwrite: true });
  file.write(
    Uint8Array.from('Name;Latitude;Longitude\nÉtang;45,4;-76,2', (character) => character.charCodeAt(0)),
  );
  await renderApp({
    documentPicker: { pickFile: async () => ({ uri: file.uri, name: file.name, size: file.size }) },
  });
  await pressControls('Test project', 'Stations');
  expectText('2. Renamed');
  await pressControls('Add station', 'Import a file', 'Import 1 station');
  expectText('1. Étang');
});

test('setup, count, entry sheet, review and export work with the production services', async () => {
  const { surveys } = await renderApp();
  await pressControls('Test project', 'Start survey', 'Start another');
  if (Platform.OS === 'ios') await pressControls('Wind (Beaufort): Not recorded');
  fireEvent(screen.getByLabelText('Wind (Beaufort)'), 'valueChange', '3');
  await pressControls('Start');
  expect(screen.getByTestId('native-map')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^species-/)).toHaveLength(4);
  await pressControls(/^Song Sparrow, 0/, 'Edit Song Sparrow', 'Seen', 'Save', 'More', 'Finish survey');
  expectText(/1 bird, 1 species/);

  await pressControls('Export', 'Spreadsheet (CSV)');
  expect(await new File(shareAsync.mock.calls[0][0]).text()).toContain('Song Sparrow');
  await pressControls('Submit', 'Yes, submit');
  expectText('Queued');
  expect((await surveys.listSurveys()).at(-1)).toMatchObject({ status: 'queued', weather: { wind: '2' } });
});

test('Settings and the offline map screens render, and say when linking is unavailable', async () => {
  await renderApp({ functionsApi: { getExternalProvider: async () => ({ available: false, name: null }) } });
  await pressControls('Settings');
  expectText(/Linking is unavailable/);
  await pressControls('Offline maps');
  expectText('Ready offline');
  await pressControls('Save a new area');
  expectText('No map to save');
});

test('the error boundary returns to the running count', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const NativeMap = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  await renderCount({ NativeMap });
  expectText('Something went wrong');
  NativeMap.mockReturnValue(null);
  await pressControls('Return to the count');
  expect(screen.getByLabelText('American Robin, 3 at this stop')).toBeOnTheScreen();
  consoleError.mockRestore();
});
