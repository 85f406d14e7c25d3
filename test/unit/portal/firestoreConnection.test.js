import { resolveTarget } from '../../../portal/firestoreConnection.js';

test.each([
  [{}, {}, 'demo-pipitpoint', '127.0.0.1:8080'],
  [{}, { GCLOUD_PROJECT: 'production' }, 'demo-pipitpoint', '127.0.0.1:8080'],
  [{}, { GCLOUD_PROJECT: 'demo-a', FIRESTORE_EMULATOR_HOST: '127.0.0.1:9' }, 'demo-a', '127.0.0.1:9'],
  [{ firebaseProjectId: 'demo-b' }, { GCLOUD_PROJECT: 'demo-a' }, 'demo-b', '127.0.0.1:8080'],
  [{ firebaseProjectId: 'production' }, {}, 'production', null],
])('resolveTarget(%j, %j) selects %s at %s', (options, environment, projectId, emulatorHost) => {
  expect(resolveTarget(options, environment)).toEqual({ projectId, emulatorHost });
});

test('resolveTarget rejects a real project while the environment selects the emulator', () => {
  const environment = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:9' };
  expect(() => resolveTarget({ firebaseProjectId: 'production' }, environment)).toThrow(
    /Unset FIRESTORE_EMULATOR_HOST/,
  );
});
