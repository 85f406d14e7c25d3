import { connectFirebase } from './firebase/connectFirebase.js';
import { createAuthService } from './firebase/createAuthService.js';
import { createDocumentClient } from './firebase/createDocumentClient.js';
import { createFunctionsApi } from './firebase/createFunctionsApi.js';
import { createProjectApi } from './firebase/createProjectApi.js';
import { createUserApi } from './firebase/createUserApi.js';

/**
 * Builds every I/O dependency of the stores.
 *
 * @param firebase Options of `connectFirebase`.
 * @param device `createDeviceAdapters()` with `fileSystem` and `sharing`.
 * @param NativeMap The react-native-maps renderer, or null where it cannot run.
 */
export function createServices({ firebase, device, NativeMap }) {
  const connection = connectFirebase(firebase);
  const documentClient = createDocumentClient(connection.firestore);
  return {
    ...device,
    NativeMap,
    auth: createAuthService(connection.auth),
    projectApi: createProjectApi(documentClient),
    getUserApi: (userId) => createUserApi(documentClient, userId),
    functionsApi: createFunctionsApi(connection.functions),
    disconnect: connection.disconnect,
  };
}
