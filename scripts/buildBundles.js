import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { runTool } from './runTool.js';

// Expo reads .env itself. A partial configuration gets no example values, so that the build names what is missing.
const exampleValues = parseEnv(readFileSync('.env.example', 'utf8'));
const isConfigured =
  ['.env', '.env.local', '.env.production'].some(existsSync) ||
  Object.keys(exampleValues).some((name) => name in process.env);
if (!isConfigured)
  console.warn('No .env found: building with the values of .env.example, which reach no server.');

process.exitCode = await runTool(
  'expo',
  ['export', '--platform', 'ios', '--platform', 'android', '--source-maps', ...process.argv.slice(2)],
  {
    environment: isConfigured ? {} : exampleValues,
  },
);
