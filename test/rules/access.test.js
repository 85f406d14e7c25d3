import {
  createAnonymousClient,
  createServerClient,
  createUserClient,
  expectDenied,
  getOutcome,
  setUpRules,
} from './support/rulesEnvironment.js';
import { BATCH_BUILDERS } from './support/writes.js';

setUpRules();

const READ_OPERATIONS = ['get', 'list'];
const ALL_OPERATIONS = ['create', 'get', 'list', 'replay', 'update', 'delete'];
const UPLOAD_OPERATIONS = ['create', 'get', 'list', 'replay'];

/** Attempts each operation on the first document of `writes` and returns the names of the allowed ones. */
async function getAllowedOperations(client, writes, changes) {
  const [{ path }] = writes;
  const outcomes = { create: await getOutcome(client.commitBatch(writes)) };
  await createServerClient().commitBatch(writes);
  outcomes.get = await getOutcome(client.getDocument(path));
  outcomes.list = await getOutcome(client.listDocuments(path.slice(0, path.lastIndexOf('/'))));
  outcomes.replay = await getOutcome(client.commitBatch(writes));
  outcomes.update = await getOutcome(client.updateDocument(path, changes));
  outcomes.delete = await getOutcome(client.deleteDocument(path));
  return ALL_OPERATIONS.filter((operation) => outcomes[operation] === 'allowed');
}

describe.each([
  ['profile', { displayName: 'Renamed' }, ['create', 'get', 'replay', 'update']],
  ['membership', { downloadState: 'ready', downloadedVersion: 2 }, ALL_OPERATIONS],
  ['route', { name: 'Renamed' }, ALL_OPERATIONS],
  ['station', { name: 'Renamed' }, ALL_OPERATIONS],
  ['survey', { comment: 'Changed' }, UPLOAD_OPERATIONS],
  ['stop', { observations: [] }, UPLOAD_OPERATIONS],
])('a %s', (documentType, changes, ownerOperations) => {
  const getOperations = (client, ownerId) =>
    getAllowedOperations(client, BATCH_BUILDERS[documentType](ownerId), changes);

  test(`allows its owner: ${ownerOperations.join(', ')}`, async () => {
    const owner = createUserClient();
    expect(await getOperations(owner, owner.userId)).toEqual(ownerOperations);
  });

  test.each([
    ['another user', createUserClient],
    ['an anonymous client', createAnonymousClient],
  ])('allows %s nothing', async (_description, createClient) => {
    expect(await getOperations(createClient(), createUserClient().userId)).toEqual([]);
  });

  test('allows no creation or update after account deletion', async () => {
    const owner = createUserClient();
    await createServerClient().setDocument(`deletedAccounts/${owner.userId}`, {});
    const expected = ownerOperations.filter((operation) =>
      [...READ_OPERATIONS, 'delete'].includes(operation),
    );
    expect(await getOperations(owner, owner.userId)).toEqual(expected);
  });

  test('that does not exist can be requested by its owner', async () => {
    const owner = createUserClient();
    expect(await owner.getDocument(BATCH_BUILDERS[documentType](owner.userId)[0].path)).toBeUndefined();
  });
});

describe.each([
  ['projects/{id}', READ_OPERATIONS],
  ['projects/{id}/species/AMRO', READ_OPERATIONS],
  ['projects/{id}/stations/station-1', READ_OPERATIONS],
  ['externalTokens/{id}', []],
  ['externalLinkStates/{id}', []],
  ['deletedAccounts/{id}', []],
  ['users/{id}/surveys/survey-1/corrections/correction-1', []],
  ['users/{id}/surveys/survey-1/forwarding/progress', []],
  ['users/{id}/surveys/survey-1/retryRequests/request-1', []],
  ['users/{id}/roles/admin', []],
  ['plans/{id}', []],
])('%s', (pathTemplate, signedInOperations) => {
  const getOperations = (client, userId) =>
    getAllowedOperations(client, [{ path: pathTemplate.replace('{id}', userId), data: { userId } }], {
      name: 'Changed',
    });

  test(`allows any signed-in user: ${signedInOperations.join(', ') || 'nothing'}`, async () => {
    const user = createUserClient();
    expect(await getOperations(user, user.userId)).toEqual(signedInOperations);
    expect(await getOperations(createUserClient(), createUserClient().userId)).toEqual(signedInOperations);
  });

  test('allows an anonymous client nothing', async () => {
    expect(await getOperations(createAnonymousClient(), createUserClient().userId)).toEqual([]);
  });
});

test.each([
  'projects',
  'species',
  'users',
  'memberships',
  'routes',
  'stations',
  'surveys',
  'stops',
  'corrections',
  'forwarding',
  'retryRequests',
  'externalTokens',
  'externalLinkStates',
  'deletedAccounts',
])('a collection-group query on %s is denied', async (collectionId) => {
  const user = createUserClient();
  await expectDenied(user.queryCollectionGroup(collectionId));
  await expectDenied(user.queryCollectionGroup(collectionId, user.userId));
  await expectDenied(createAnonymousClient().queryCollectionGroup(collectionId));
});
