import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Platform, Vibration } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { createConnectivity } from './createConnectivity.js';
import { deviceLocation } from './deviceLocation.js';
import { systemClock } from './systemClock.js';

/** Haptics and the wake lock reject on devices without them, which must not interrupt a count. */
const ignoreError = () => {};

const appLifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  },
};

const keepAwake = {
  /** Holds the screen on until the returned function is called. */
  acquire() {
    const tag = createUuid();
    const activateWakeLock = () => activateKeepAwakeAsync(tag).catch(ignoreError);
    let activation = activateWakeLock();
    const unsubscribe = appLifecycle.onForeground(() => {
      activation = activateWakeLock();
    });
    return () => {
      unsubscribe();
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
    };
  },
};

/** An Android pattern alternates pause and pulse. On iOS a pulse has a fixed length and each value is a delay. */
function vibratePulses(pulseCount, pulseMs) {
  const pulse = Platform.OS === 'ios' ? [700] : [200, pulseMs];
  Vibration.vibrate([0, ...Array(pulseCount).fill(pulse).flat().slice(1)]);
}

const haptics = {
  signalEntry: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(ignoreError),
  signalPhaseChange: () => vibratePulses(2, 200),
  signalExpiry: () => vibratePulses(3, 600),
};

const authBrowser = {
  getReturnUrl: () => Linking.createURL('external-link'),

  /** Resolves with the redirect URL, or null if the browser closed without reporting one. */
  openAuthSession: async (url, returnUrl) => (await openAuthSessionAsync(url, returnUrl)).url ?? null,

  /** Reports deep links, including the one that launched the app. */
  onDeepLink(listener) {
    Linking.getInitialURL().then((url) => url && listener(url), ignoreError);
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** GPX and KML have no reliable MIME type, so every file can be chosen. */
const documentPicker = { pickFile: async () => (await getDocumentAsync()).assets?.[0] ?? null };

/** The adapters that run on phones and in a browser. Entry points add `fileSystem` and `sharing`. */
export const createDeviceAdapters = () => ({
  keyValueStorage: AsyncStorage,
  clock: systemClock,
  connectivity: createConnectivity(appLifecycle),
  location: deviceLocation,
  appLifecycle,
  keepAwake,
  haptics,
  authBrowser,
  documentPicker,
});
