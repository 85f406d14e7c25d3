import firebaseJson from './firebase.json' with { type: 'json' };

const FIREBASE_VARIABLES = {
  apiKey: 'FIREBASE_API_KEY',
  projectId: 'FIREBASE_PROJECT_ID',
  appId: 'FIREBASE_APP_ID',
};

function getEmulators(host) {
  const { auth, firestore, functions } = firebaseJson.emulators;
  return host
    ? { host, authPort: auth.port, firestorePort: firestore.port, functionsPort: functions.port }
    : undefined;
}

/** Adds the deployment's settings from the environment to app.json. */
export default function createConfig({ config }) {
  const missingNames = Object.values(FIREBASE_VARIABLES).filter((name) => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variable ${missingNames.join(', ')}. See .env.example.`);
  }
  const firebaseConfig = Object.fromEntries(
    Object.entries(FIREBASE_VARIABLES).map(([key, name]) => [key, process.env[name]]),
  );
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: {
      firebase: { firebaseConfig, emulators: getEmulators(process.env.FIREBASE_EMULATOR_HOST) },
      hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey),
    },
  };
}
