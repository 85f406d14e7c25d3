import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Keeps the Expo CLI from contacting its servers, so that the npm scripts work without internet access. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an executable from node_modules/.bin and returns its exit code. */
export async function runTool(name, toolArguments, { environment, addCleanup, stdio = 'inherit' } = {}) {
  const child = spawn(path.resolve('node_modules/.bin', name), toolArguments, {
    stdio,
    env: { ...EXPO_ENVIRONMENT, ...process.env, ...environment },
  });
  addCleanup?.(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
