import { isDeepStrictEqual } from 'node:util';
import { TimeoutError } from 'p-timeout';

const cloneData = (data) => JSON.parse(JSON.stringify(data));

const createFirebaseError = (code) =>
  Object.assign(new Error(`Request failed with code "${code}"`), { name: 'FirebaseError', code });

/**
 * An in-memory stand-in for Firestore behind the interface of `createDocumentClient`. It applies the ownership
 * and replay rules; test/integration/app/documentClient.test.js checks it against the emulator.
 *
 * `getFault(request)` may return `error`, `reject`, `drop-response` or `stall` for a `{type, path}` request.
 */
export function createMemoryServer(initialDocuments = {}) {
  const documents = new Map(Object.entries(cloneData(initialDocuments)));
  const server = { documents, requests: [], stalledRequests: [], getFault: () => null };

  server.listDocuments = (path) =>
    [...documents.keys()]
      .filter((key) => key.startsWith(`${path}/`) && !key.includes('/', path.length + 1))
      .sort()
      .map((key) => cloneData(documents.get(key)));

  function requireAccess(userId, path, isWrite) {
    const isAllowed = userId && (path.startsWith('projects') ? !isWrite : path.split('/')[1] === userId);
    if (!isAllowed) throw createFirebaseError('permission-denied');
  }

  function commitWrites(userId, writes) {
    const results = writes.map(({ path, data, merge }) => {
      requireAccess(userId, path, true);
      const result = { ...(merge && documents.get(path)), ...data };
      const isExistingSurvey =
        path.includes('/surveys/') && documents.has(path.split('/').slice(0, 4).join('/'));
      if (isExistingSurvey && !isDeepStrictEqual(result, documents.get(path))) {
        throw createFirebaseError('permission-denied');
      }
      return [path, result];
    });
    results.forEach(([path, result]) => documents.set(path, result));
  }

  server.createClient = ({ getUserId, isConnected }) => {
    async function sendRequest(request, handleRequest) {
      if (!isConnected()) throw createFirebaseError('unknown');
      const userId = getUserId();
      server.requests.push(request);
      const fault = server.getFault(request);
      if (fault === 'error') throw createFirebaseError('unavailable');
      if (fault === 'reject') throw createFirebaseError('permission-denied');
      if (fault === 'stall') {
        return new Promise((resolve, reject) => {
          const deliverRequest = () => Promise.resolve(userId).then(handleRequest).then(resolve, reject);
          server.stalledRequests.push({ deliverRequest, timeOut: () => reject(new TimeoutError()) });
        });
      }
      const result = handleRequest(userId);
      if (fault === 'drop-response') throw createFirebaseError('unknown');
      return result;
    }

    const readPath = (path, getData) =>
      sendRequest({ type: 'read', path }, (userId) => {
        requireAccess(userId, path, false);
        return getData(path);
      });

    return {
      readDocument: (path) => readPath(path, () => cloneData(documents.get(path) ?? null)),
      readCollection: (path) => readPath(path, server.listDocuments),
      writeDocuments(writes) {
        const sentWrites = cloneData(writes);
        return sendRequest({ type: 'write', path: writes[0].path }, (userId) =>
          commitWrites(userId, sentWrites),
        );
      },
      deleteDocument: (path) =>
        sendRequest({ type: 'write', path }, (userId) => {
          requireAccess(userId, path, true);
          documents.delete(path);
        }),
    };
  };

  return server;
}

export const isUploadRequest = ({ type, path }) => type === 'write' && path.includes('/surveys/');
