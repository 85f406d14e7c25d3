import { setImmediate } from 'node:timers/promises';
import { createNodeDevice } from '../../dev/node/createNodeDevice.js';
import { FORMAT_VERSION } from '../../models/limits.js';
import { getCurrentStop } from '../../models/stopLifecycle.js';
import { createProjectApi } from '../../services/firebase/createProjectApi.js';
import { createUserApi } from '../../services/firebase/createUserApi.js';
import { createAppStores } from '../../stores/createAppStores.js';
import { buildProtocol, buildStation, getSpecies, SPECIES_LIST, START_TIME } from './builders.js';
import { createMemoryServer } from './createMemoryServer.js';

export const PROJECT_ID = 'test-project';

/** The stand-ins use only promises, so all pending work has run after one turn of the event loop. */
export const flushPromises = () => setImmediate();

/** Writes the documents of the test project, with one route, to a memory server. */
export function publishTestProject(server, { stationCount = 12, species = SPECIES_LIST, ...overrides } = {}) {
  const stations = Array.from({ length: stationCount }, (_, index) => buildStation(index + 1));
  const path = `projects/${PROJECT_ID}`;
  [...server.documents.keys()]
    .filter((key) => key.startsWith(path))
    .forEach((key) => server.documents.delete(key));
  const publication = {
    speciesCount: species.length,
    stationCount,
    routes: [{ id: 'route-1', name: 'Route 1' }],
  };
  server.documents.set(path, {
    ...buildProtocol(overrides),
    ...publication,
    formatVersion: FORMAT_VERSION,
    publishing: false,
  });
  species.forEach((entry) => server.documents.set(`${path}/species/${entry.code}`, entry));
  stations.forEach((station) => server.documents.set(`${path}/stations/${station.id}`, station));
}

/** The real stores and services on an in-memory device and server, with storage faults and termination. */
export class TestPhone {
  /** One entry per upcoming storage write: null, `fail`, `fail-after-write` or `terminate`. */
  writeFaults = [];
  writes = [];
  /** The number of upcoming reads of a stop that fail. */
  stopReadFailureCount = 0;
  authUserId = null;

  constructor({ server = createMemoryServer(), ...deviceOptions } = {}) {
    this.server = server;
    this.device = createNodeDevice({ startTime: START_TIME, ...deviceOptions });
    this.clock = this.device.clock;
  }

  get stores() {
    return { ...this.appStores, ...this.appStores.account.getState().session?.stores };
  }

  get surveys() {
    return this.stores.surveys;
  }

  createServices(run) {
    const { adapters } = this.device;
    const guardWrite = (write) => async (key, value) => {
      const fault = run.isTerminated ? 'terminate' : this.writeFaults.shift();
      if (fault === 'terminate') {
        run.isTerminated = true;
        return new Promise(() => {});
      }
      if (fault !== 'fail') await write(key, value);
      if (fault) throw new Error(`Injected write failure for key "${key}"`);
      return void this.writes.push({ key, value });
    };
    const { getItem, setItem, removeItem } = adapters.keyValueStorage;
    const client = this.server.createClient({
      getUserId: () => this.authUserId,
      isConnected: () => !run.isTerminated && this.device.isOnline(),
    });
    return {
      ...adapters,
      keyValueStorage: {
        ...adapters.keyValueStorage,
        getItem: async (key) => {
          if (!key.includes('/stops/') || this.stopReadFailureCount === 0) return getItem(key);
          this.stopReadFailureCount -= 1;
          throw new Error(`Injected read failure for key "${key}"`);
        },
        setItem: guardWrite(setItem),
        removeItem: guardWrite(removeItem),
      },
      projectApi: createProjectApi(client),
      getUserApi: (userId) => createUserApi(client, userId),
      auth: {
        getUserId: () => this.authUserId,
        subscribe: (listener) => {
          this.authListener = listener;
          listener(this.authUserId);
          return () => {};
        },
        signIn: async ({ email }) => this.setAuthUser(email.split('@')[0]),
        signOut: async () => this.setAuthUser(null),
      },
    };
  }

  setAuthUser(userId) {
    this.authUserId = userId;
    this.authListener(userId);
    return userId;
  }

  /** Terminates the running app, if any, with no lifecycle event, and starts it again. */
  async launchApp() {
    if (this.run) this.run.isTerminated = true;
    this.run = { isTerminated: false };
    this.appStores = createAppStores(this.createServices(this.run));
    this.appStores.load();
    await flushPromises();
  }

  async signIn(userId) {
    await this.stores.account.signIn({ email: `${userId}@example.org`, password: 'password' });
    await flushPromises();
  }

  async joinProject() {
    await this.stores.projects.joinProject((await this.stores.projects.listProjects())[0]);
    await flushPromises();
  }

  async advanceSeconds(seconds) {
    this.clock.advanceBy(seconds * 1000);
    await flushPromises();
  }

  async setOnline(isOnline) {
    this.device.setOnline(isOnline);
    await flushPromises();
  }

  startSurvey(setup) {
    return this.surveys.startSurvey({ projectId: PROJECT_ID, routeId: 'route-1', observers: 1, ...setup });
  }

  getCurrentStop(surveyId) {
    return getCurrentStop(this.surveys.getStops(surveyId));
  }

  /** Resolves with the last added observation. */
  async tapSpecies(surveyId, ...codes) {
    for (const code of codes) {
      await this.surveys.addObservation(this.getCurrentStop(surveyId), { species: getSpecies(code) });
    }
    return this.getCurrentStop(surveyId).observations.at(-1);
  }

  async submitSurvey(surveyId) {
    await this.surveys.submitSurvey(surveyId);
    await flushPromises();
    return surveyId;
  }

  /** Counts one robin at one stop and submits it. Resolves with the survey id. */
  async submitCount(setup) {
    const surveyId = await this.startSurvey(setup);
    await this.tapSpecies(surveyId, 'AMRO');
    return this.submitSurvey(surveyId);
  }

  listServerDocuments(path, userId = 'user-a') {
    return this.server.listDocuments(`users/${userId}/${path}`);
  }
}

/** Returns a phone that is signed in as `user-a` on `server`. */
export async function createSignedInPhone(server, deviceOptions) {
  const phone = new TestPhone({ server, ...deviceOptions });
  await phone.launchApp();
  await phone.signIn('user-a');
  return phone;
}

/** Returns a signed-in phone that has downloaded the test project. */
export async function createJoinedPhone(projectOptions, deviceOptions) {
  const server = createMemoryServer();
  publishTestProject(server, projectOptions);
  const phone = await createSignedInPhone(server, deviceOptions);
  await phone.joinProject();
  return phone;
}
