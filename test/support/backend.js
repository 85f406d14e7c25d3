// Direct access to the emulators and stand-in servers that test/runSuites.js has started.
import { callControlApi, getOrigin, getPorts } from '../../dev/environment/addresses.js';
import { connectFirestore } from '../../portal/firestoreConnection.js';

export const ports = getPorts(Number(process.env.PORT_OFFSET));
export const firestore = connectFirestore();

export const readCollection = async (path) =>
  (await firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());

/** Returns a user's surveys as stored in Firestore, each with its `stops` in order. */
export async function readServerSurveys(userId) {
  const addStops = async (survey) => {
    const stops = await readCollection(`users/${userId}/surveys/${survey.id}/stops`);
    return { ...survey, stops: stops.sort((left, right) => left.order - right.order) };
  };
  return Promise.all((await readCollection(`users/${userId}/surveys`)).map(addStops));
}

export const controlFaultProxy = (userId, mode) =>
  callControlApi(`${getOrigin(ports.faultProxy)}/control?userId=${userId}`, mode);

export const controlProvider = (username, mode) =>
  callControlApi(`${getOrigin(ports.provider)}/control?username=${username}`, mode);
