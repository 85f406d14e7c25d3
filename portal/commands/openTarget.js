import { connectFirestore, formatTarget, requireEmulator, resolveTarget } from '../firestoreConnection.js';

/** Prints the target that the command's options select, checks that an emulator is running, and connects. */
export async function openTarget({ firebaseProject: firebaseProjectId }) {
  const target = resolveTarget({ firebaseProjectId });
  if (target.emulatorHost) await requireEmulator(target.emulatorHost);
  console.error(`Target: ${formatTarget(target)}`);
  return connectFirestore({ firebaseProjectId });
}
