// Usage: node test/runSuites.js [suite [arguments for its runner]]. The emulators start once for all suites.
import { startBackend } from '../dev/environment/backend.js';
import { getChromiumOptions } from '../dev/environment/prerequisites.js';
import { runCommand } from '../dev/environment/runCommand.js';
import { seedProjects } from '../dev/environment/seedProjects.js';
import { startStaticPreview } from '../dev/environment/staticPreview.js';
import { connectFirestore } from '../portal/firestoreConnection.js';
import { runTool } from '../scripts/runTool.js';

const TEST_PORT_OFFSET = 10000;

const selectProjects = (...names) => names.map((name) => `--selectProjects=${name}`);

const SUITES = {
  unit: { tool: 'jest', options: selectProjects('unit', 'ios', 'android') },
  rules: { tool: 'jest', options: selectProjects('rules'), needsBackend: true },
  functions: { tool: 'jest', options: selectProjects('functions', 'integration'), needsBackend: true },
  e2e: {
    tool: 'playwright',
    command: ['test'],
    options: ['--project=e2e'],
    needsBackend: true,
    needsPreview: true,
  },
};

/** Regenerates the images of the user guide; `npm test` does not run it. */
const SCREENSHOTS = { ...SUITES.e2e, options: ['--project=screenshots'] };

const [suiteName, ...runnerArguments] = process.argv.slice(2);

await runCommand(async (addCleanup) => {
  const suites = suiteName ? [{ ...SUITES, screenshots: SCREENSHOTS }[suiteName]] : Object.values(SUITES);
  if (suites.some((suite) => suite.needsPreview)) getChromiumOptions();
  let ports;
  for (const { tool, command = [], options, needsBackend, needsPreview } of suites) {
    if (needsBackend) ports ??= await startBackend({ defaultPortOffset: TEST_PORT_OFFSET, addCleanup });
    if (needsPreview) {
      await Promise.all([seedProjects(connectFirestore(), ports), startStaticPreview({ ports, addCleanup })]);
    }
    const exitCode = await runTool(tool, [...command, ...runnerArguments, ...options], { addCleanup });
    if (exitCode !== 0) process.exitCode = exitCode;
  }
});
