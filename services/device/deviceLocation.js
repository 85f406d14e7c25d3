import * as Location from 'expo-location';

/** Returns `granted`, `coarse`, `disabled` (location services are off) or `denied`. */
async function classifyAccess(permission) {
  if (permission.status !== 'granted') return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  const isCoarse = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isCoarse ? 'coarse' : 'granted';
}

/** Without `distanceInterval: 0`, the fix of a standing observer never improves. */
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.Highest,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

export const deviceLocation = {
  getAccess: async () => classifyAccess(await Location.getForegroundPermissionsAsync()),

  requestAccess: async () => classifyAccess(await Location.requestForegroundPermissionsAsync()),

  watchPosition: (onFix, onError) =>
    Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy > 0 ? Math.ceil(coords.accuracy) : -1,
          timestamp,
        }),
      onError,
    ),

  /** `trueHeading` is -1 while the device has no position from which to derive the declination. */
  watchHeading: (onHeading) =>
    Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
      onHeading(trueHeading === -1 ? magHeading : (trueHeading + 360) % 360),
    ),
};
