import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { v4 as createUuid } from 'uuid';
import { createServices } from '../../services/createServices.js';
import { createAppStores } from '../../stores/createAppStores.js';
import { getFirebaseOptions } from '../environment/addresses.js';

// The SDK logs every failed request, and the stores report them already.
setLogLevel('silent');

export const createCredentials = () => ({
  email: `${createUuid()}@example.org`,
  password: createUuid(),
  displayName: 'Observer',
});

/** Starts the app's stores and services in Node against the emulators, on a `createNodeDevice` device. */
export async function launchApp(device, ports) {
  const services = createServices({
    firebase: { ...getFirebaseOptions(ports), appName: createUuid(), authPersistence: inMemoryPersistence },
    device: device.adapters,
    NativeMap: null,
  });
  const appStores = createAppStores(services);
  await appStores.load();
  const getStores = () => appStores.account.getState().session.stores;
  return {
    services,
    account: appStores.account,
    getStores,

    async joinProject(projectId) {
      const { projects } = getStores();
      await projects.joinProject(await services.projectApi.getProject(projectId));
      const errorMessage = projects.getState().errorByProjectId[projectId];
      if (errorMessage) throw new Error(`Download of project "${projectId}" failed: ${errorMessage}`);
    },

    stop: () => appStores.stop().then(services.disconnect),
  };
}
