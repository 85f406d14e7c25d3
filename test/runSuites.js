// Usage: node test/runSuites.js [suite [arguments for its runner]]. The emulators start once for all suites.
import { startBackend } from '../dev/environment/backend.js';
import { runCommand } from '../dev/environment/runCommand.js';
import { runTool } from '../scripts/runTool.js';

const TEST_PORT_OFFSET = 10000;

const selectProjects = (...names) => names.map((name) => `--selectProjects=${name}`);

const SUITES = {
  unit: { tool: 'jest', options: selectProjects('unit', 'ios', 'android') },
  rules: { tool: 'jest', options: selectProjects('rules'), needsBackend: true },
  functions: { tool: 'jest', options: selectProjects('functions', 'integration'), needsBackend: true },
};

const [suiteName, ...runnerArguments] = process.argv.slice(2);

await runCommand(async (addCleanup) => {
  const suites = suiteName ? [SUITES[suiteName]] : Object.values(SUITES);
  if (suites.some((suite) => suite.needsBackend)) {
    await startBackend({ defaultPortOffset: TEST_PORT_OFFSET, addCleanup });
  }
  for (const { tool, options } of suites) {
    const exitCode = await runTool(tool, [...runnerArguments, ...options], { addCleanup });
    if (exitCode !== 0) process.exitCode = exitCode;
  }
});
