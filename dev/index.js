import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence } from 'firebase/auth';
import { App, getAppStores } from '../App.js';
import { createServices } from '../services/createServices.js';
import { createDeviceAdapters } from '../services/device/createDeviceAdapters.js';
import { browserFileSystem, browserSharing } from './browser/browserFiles.js';
import { PreviewFrame } from './browser/PreviewFrame.js';
import { simulateDevice } from './browser/simulateDevice.js';
import { simulation } from './browser/simulation.js';
import { getFirebaseOptions, getPorts } from './environment/addresses.js';

function startPreview() {
  const ports = getPorts(Number(window.location.port) - getPorts(0).preview);
  const services = createServices({
    firebase: { ...getFirebaseOptions(ports), authPersistence: browserLocalPersistence },
    device: {
      ...simulateDevice(createDeviceAdapters()),
      fileSystem: browserFileSystem,
      sharing: browserSharing,
    },
    NativeMap: null,
  });
  // For the browser console, the end-to-end tests and the benchmarks.
  window.pipitpoint = { simulation, services, stores: getAppStores(services) };
  registerRootComponent(() => (
    <PreviewFrame ports={ports}>
      <App services={services} />
    </PreviewFrame>
  ));
}

// The sign-in popup returns to this page, and must not start a second app on the same storage.
if (maybeCompleteAuthSession().type !== 'success') startPreview();
