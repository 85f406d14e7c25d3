import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createAccountStore } from './createAccountStore.js';
import { createLocationStore } from './createLocationStore.js';
import { createPreferencesStore } from './createPreferencesStore.js';
import { createStorageStore } from './createStorageStore.js';

const themeIdSchema = z.enum(['system', 'light', 'dark', 'night']);

const settingsSchema = z.object({
  theme: themeIdSchema.default('system'),
  /** Replaces `theme` while a survey whose type has its own theme is under way. */
  surveyTheme: themeIdSchema.nullable().default(null),
  largeText: z.boolean().default(false),
  preferGridMap: z.boolean().default(false),
  headingUp: z.boolean().default(false),
});

/** The stores that exist whether or not a user is signed in. */
export function createAppStores(services) {
  const deviceStorage = createStorageStore(services, 'device');
  const network = createStore(() => ({ isOnline: true }));
  const unsubscribeFromNetwork = services.connectivity.subscribe((isOnline) =>
    network.setState({ isOnline }),
  );
  const settings = createPreferencesStore(deviceStorage, 'settings', settingsSchema);
  const account = createAccountStore({ services, deviceStorage, network });
  const { clock, haptics, keepAwake, NativeMap } = services;

  return {
    network,
    settings,
    account,
    location: createLocationStore(services),
    device: { clock, haptics, keepAwake, NativeMap },

    async load() {
      await settings.load();
      await account.load();
    },

    async stop() {
      unsubscribeFromNetwork();
      await account.stop();
      await deviceStorage.close();
    },
  };
}
