import { deleteField } from 'firebase/firestore/lite';
import {
  createServerClient,
  createUserClient,
  expectAllowed,
  expectDenied,
  setUpRules,
} from './support/rulesEnvironment.js';
import {
  buildMembershipWrite,
  buildProfileWrite,
  buildRouteWrite,
  buildStationWrite,
  changeWrite,
} from './support/writes.js';

setUpRules();

let owner;

beforeEach(() => {
  owner = createUserClient();
});

describe('a linked profile', () => {
  let profile;

  beforeEach(async () => {
    profile = buildProfileWrite(owner.userId);
    await createServerClient().commitBatch([
      changeWrite(profile, {
        externalLinked: true,
        externalUsername: 'observer',
        externalRelinkRequired: false,
      }),
    ]);
  });

  test('accepts new settings', () =>
    expectAllowed(owner.updateDocument(profile.path, { displayName: 'Renamed', autoSyncExternal: false })));

  test.each([
    { externalLinked: false },
    { externalUsername: 'other' },
    { externalRelinkRequired: true },
    { role: 'admin' },
    { plan: 'paid' },
    { email: 'other@example.com' },
    { createdAt: '2020-01-01T00:00:00.000Z' },
    { autoSyncExternal: 'yes' },
    { displayName: null },
  ])('denies the update %j', (changes) => expectDenied(owner.updateDocument(profile.path, changes)));

  test("cannot lose the server's fields", async () => {
    await expectDenied(owner.updateDocument(profile.path, { externalLinked: deleteField() }));
    await expectDenied(owner.setDocument(profile.path, profile.data));
  });
});

describe.each([
  ['membership', buildMembershipWrite],
  ['route', buildRouteWrite],
  ['station', buildStationWrite],
])('a %s', (_documentType, buildWrite) => {
  test('can be deleted when it does not exist', () =>
    expectAllowed(owner.deleteDocument(buildWrite(owner.userId).path)));

  test('is validated on update', async () => {
    const write = buildWrite(owner.userId);
    await owner.commitBatch([write]);
    await expectDenied(owner.updateDocument(write.path, { role: 'admin' }));
    await expectDenied(owner.updateDocument(write.path, { userId: 'other-user' }));
  });
});

describe('station use', () => {
  const getStationWrite = () => buildStationWrite(owner.userId);
  const writeStation = (changes) => owner.commitBatch([changeWrite(getStationWrite(), changes)]);

  test('cannot be cleared', async () => {
    const { path, data } = getStationWrite();
    await writeStation({ usedInSubmitted: true });
    await expectDenied(writeStation({ usedInSubmitted: false }));
    await expectDenied(writeStation({ usedInSubmitted: deleteField() }));
    await expectDenied(owner.setDocument(path, data));
  });

  test('prevents deletion and a tombstone', async () => {
    await writeStation();
    await writeStation({ usedInSubmitted: true });
    await expectDenied(owner.deleteDocument(getStationWrite().path));
    await expectDenied(writeStation({ deleted: true }));
  });

  test('survives a rename and deactivation by a phone that omits usedInSubmitted', async () => {
    await writeStation({ usedInSubmitted: true });
    await writeStation({ name: 'Renamed', active: false });
    expect(await owner.getDocument(getStationWrite().path)).toMatchObject({
      usedInSubmitted: true,
      active: false,
    });
  });

  test('can be recorded on an existing tombstone, repeatedly', async () => {
    await writeStation();
    await expectAllowed(writeStation({ deleted: true }));
    await expectAllowed(writeStation({ deleted: true, usedInSubmitted: true }));
    await expectAllowed(writeStation({ deleted: true, usedInSubmitted: true }));
  });
});

test('200 stations can be created and updated in one batch', async () => {
  const writes = Array.from({ length: 200 }, (_item, index) => buildStationWrite(owner.userId, index + 1));
  await expectAllowed(owner.commitBatch(writes));
  await expectAllowed(
    owner.commitBatch(writes.map((write) => changeWrite(write, { usedInSubmitted: true }))),
  );
});
