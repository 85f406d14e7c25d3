import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from './App.js';
import { NativeMap } from './components/map/NativeMap.js';
import { createServices } from './services/createServices.js';
import { createDeviceAdapters } from './services/device/createDeviceAdapters.js';
import { deviceFileSystem } from './services/device/deviceFileSystem.js';
import { deviceSharing } from './services/device/deviceSharing.js';

preventAutoHideAsync();

const { firebase, hasGoogleMapsKey } = Constants.expoConfig.extra;

const services = createServices({
  firebase: { ...firebase, authPersistence: getReactNativePersistence(AsyncStorage) },
  device: { ...createDeviceAdapters(), fileSystem: deviceFileSystem, sharing: deviceSharing },
  // Mounting a map without a Google Maps key terminates the app on Android.
  NativeMap: Platform.OS === 'ios' || hasGoogleMapsKey ? NativeMap : null,
});

registerRootComponent(() => <App services={services} />);
