import Constants from 'expo-constants';
import { Platform } from 'react-native';

Constants.expoConfig.extra.hasGoogleMapsKey = false;
const { productionServices } = require('./support/renderApp.js');

test('without a Google Maps key, only iOS gets the native map', () => {
  expect(productionServices.NativeMap !== null).toBe(Platform.OS === 'ios');
});
