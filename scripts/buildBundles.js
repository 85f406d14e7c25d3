import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { runTool } from './runTool.js';

/** Expo reads .env itself. A partial configuration gets no example values, so that the build names what is missing. */
function getFallbackEnvironment() {
  const exampleValues = parseEnv(readFileSync('.env.example', 'utf8'));
  const hasEnvironmentFile = ['.env', '.env.local', '.env.production'].some(existsSync);
  if (hasEnvironmentFile || Object.keys(exampleValues).some((name) => name in process.env)) return {};
  console.warn('No .env found: building with the values of .env.example, which reach no server.');
  return exampleValues;
}

function requireProductionSources() {
  const developmentSources = readdirSync('dist', { recursive: true })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`dist/${name}`, 'utf8')).sources)
    .filter((source) => /^\/(dev|test|bench)\//.test(source));
  if (developmentSources.length > 0) throw new Error(`The bundles contain ${developmentSources.join(', ')}`);
}

process.exitCode = await runTool(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--source-maps'],
  {
    environment: getFallbackEnvironment(),
  },
);
if (process.exitCode === 0) requireProductionSources();
