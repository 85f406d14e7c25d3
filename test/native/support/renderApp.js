import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { App, getAppStores } from '../../../App.js';
import '../../../index.js';
import fixture from '../../fixtures/formatVersion1.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

/** The services that the production entry point passes to App. */
export const productionServices = registerRootComponent.mock.calls[0][0]().props.services;

const LAYOUTS = {
  'count-body': { x: 0, y: 96, width: 390, height: 657 },
  map: { x: 0, y: 0, width: 390, height: 300 },
};

let appStores;

afterEach(async () => {
  cleanup();
  await appStores?.stop();
  jest.clearAllTimers();
});

/** Lets time pass, and reports the layouts that a device would. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (const [testId, layout] of Object.entries(LAYOUTS)) {
    const emptyViews = screen.queryAllByTestId(testId).filter((view) => view.children.length === 0);
    for (const view of emptyViews) await act(async () => view.props.onLayout({ nativeEvent: { layout } }));
  }
}

/** Activates each control by its label or text, as a screen reader does. */
export async function pressControls(...names) {
  for (const name of names) {
    const control = screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
    await act(
      async () =>
        void fireEvent(control, control.props.onAccessibilityAction ? 'accessibilityAction' : 'press'),
    );
    await advanceTime();
  }
}

/** Starts the production app on the version 1 fixture. `protocol` changes that of its running survey. */
export async function renderApp({ isFreshInstall = false, protocol, ...serviceOverrides } = {}) {
  jest.useFakeTimers({ now: fixture.savedAt });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  if (!isFreshInstall) {
    const surveyKey = 'v1/users/user-a/surveys/running-survey';
    const survey = JSON.parse(fixture.items[surveyKey]);
    Object.assign(survey.protocol, protocol);
    await AsyncStorage.multiSet(Object.entries({ ...fixture.items, [surveyKey]: JSON.stringify(survey) }));
  }
  const services = { ...productionServices, ...serviceOverrides };
  render(<App services={services} />);
  await advanceTime();
  appStores = getAppStores(services);
  return { ...appStores, ...appStores.account.getState().session?.stores };
}

/** Resumes the fixture's running count, which has one placed robin and has run for 70 s. */
export async function renderCount(serviceOverrides) {
  const stores = await renderApp(serviceOverrides);
  await pressControls('Resume');
  return { ...stores, getStop: () => stores.surveys.getStops('running-survey').at(-1) };
}
