import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { formatInstant } from '../models/primitiveSchemas.js';
import { UserFacingError } from '../models/UserFacingError.js';
import { userSchema } from '../models/userSchema.js';
import { createSession, deleteLocalData } from './createSession.js';

const SESSION_KEY = 'session';

/** `signedOutUserId` lets a launch finish a removal of local data that was interrupted. */
const sessionRecordSchema = userSchema.or(z.object({ signedOutUserId: z.string() }));

/** `authUserId` is undefined until Firebase Auth has answered, which start-up never waits for. */
export const selectIsSessionExpired = ({ user, authUserId }) =>
  user !== null && authUserId !== undefined && authUserId !== user.id;

export const hasUnsyncedData = (unsyncedCounts) => Object.values(unsyncedCounts).some((count) => count > 0);

/** The signed-in user, who is cached on the device, and the session that holds their stores. */
export function createAccountStore({ services, deviceStorage, network }) {
  const { auth, functionsApi, clock } = services;
  const store = createStore(() => ({ isLoaded: false, user: null, session: null, authUserId: undefined }));
  const unsubscribeFromAuth = auth.subscribe((authUserId) => store.setState({ authUserId }));

  async function setUser(user) {
    if (shallow(user, store.getState().user)) return;
    store.setState({ user });
    await deviceStorage.saveRecord(SESSION_KEY, user);
  }

  async function openSession(user) {
    await store.getState().session?.close();
    const session = createSession({ services, userId: user.id, account: { ...store, setUser }, network });
    await session.load();
    store.setState({ isLoaded: true, user, session });
    await session.start();
  }

  /** The session creates the profile document from `user` if the server has none, and otherwise reads it. */
  async function startUserSession(id, { email, displayName = email.split('@')[0] }) {
    store.setState({ authUserId: id });
    if (store.getState().user?.id === id) return;
    const user = userSchema.parse({ id, email, displayName, createdAt: formatInstant(clock.now()) });
    await deviceStorage.commitRecord(SESSION_KEY, user, store.getState().user);
    await openSession(user);
  }

  async function endUserSession() {
    const { session, user } = store.getState();
    await deviceStorage.commitRecord(SESSION_KEY, { signedOutUserId: user.id }, user);
    await session.close();
    try {
      await deleteLocalData(services, user.id);
    } catch (cause) {
      const message = "You're signed out, but some of your data couldn't be removed from this phone.";
      throw new UserFacingError(message, { code: 'storage', cause });
    } finally {
      store.setState({ user: null, session: null });
      await auth.signOut();
    }
  }

  return {
    ...store,

    async load() {
      const record = await deviceStorage.records.read(SESSION_KEY, sessionRecordSchema);
      if (record?.id) return openSession(record);
      // A failure is retried at the next launch.
      if (record) await deleteLocalData(services, record.signedOutUserId).catch(() => {});
      return store.setState({ isLoaded: true });
    },

    createAccount: async (form) => startUserSession(await auth.createAccount(form), form),

    /** Also renews an expired session. Signing in as someone else keeps the previous user's data on the device. */
    signIn: async (form) => startUserSession(await auth.signIn(form), form),

    sendPasswordReset: auth.sendPasswordReset,

    updateProfile: (changes) => store.getState().session.updateProfile(changes),

    getUnsyncedCounts: () => store.getState().session.getUnsyncedCounts(),

    /** Removes the user's data from the device. */
    async signOut({ discardUnsyncedData = false } = {}) {
      if (!discardUnsyncedData && hasUnsyncedData(await store.getState().session.getUnsyncedCounts())) {
        throw new UserFacingError("Some of your data hasn't been uploaded yet.", { code: 'unsynced-data' });
      }
      await endUserSession();
    },

    /** Signing in again verifies `password` and gives the recent sign-in that the function requires. */
    async deleteAccount(password) {
      const { user } = store.getState();
      if ((await auth.signIn({ email: user.email, password })) !== user.id) {
        throw new UserFacingError(
          'This account has already been deleted. Sign out to remove it from this phone.',
        );
      }
      await functionsApi.deleteAccount().catch((cause) => {
        const message =
          "The deletion wasn't confirmed. Try again. If your password no longer works, the account is gone: sign out to clear this phone.";
        throw new UserFacingError(message, { cause });
      });
      await endUserSession();
    },

    async stop() {
      unsubscribeFromAuth();
      await store.getState().session?.close();
    },
  };
}
