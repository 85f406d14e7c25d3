import { PrerequisiteError } from './prerequisites.js';

/**
 * Runs a command's `main(addCleanup)`. Cleanups run in reverse order when `main` settles or a signal arrives,
 * and the process then exits with `process.exitCode`.
 */
export async function runCommand(main) {
  const cleanups = [];
  let shutdown;
  const shutDown = () =>
    (shutdown ??= (async () => {
      while (cleanups.length > 0) await cleanups.pop()();
      process.exit();
    })());

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      process.exitCode ??= 130;
      shutDown();
    });
  }
  // A closed output pipe must not terminate the process before the detached emulators are stopped.
  process.stdout.on('error', shutDown);

  try {
    await main((cleanup) => cleanups.push(cleanup));
  } catch (error) {
    if (!shutdown) console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode ??= 1;
  }
  await shutDown();
}
