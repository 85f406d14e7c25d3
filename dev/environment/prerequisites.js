import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { HOST } from './addresses.js';

/** A set-up problem that commands print as one line, without a stack trace. */
export class PrerequisiteError extends Error {}

const findExecutable = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((directory) => path.join(directory, name))
    .find(existsSync);

export function requireEmulatorTools() {
  if (!findExecutable('java')) throw new PrerequisiteError('java is not on PATH. Install Java 17 or newer.');
  if (!findExecutable('firebase')) {
    throw new PrerequisiteError(
      'firebase is not on PATH. Install it with: npm install --global firebase-tools@14',
    );
  }
}

/** Returns Playwright's launch options for the installed Chromium, without its background traffic. */
export function getChromiumOptions() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!chromiumPath || !existsSync(chromiumPath)) {
    throw new PrerequisiteError('Chromium was not found. Put chromium on PATH or set CHROMIUM_PATH.');
  }
  return {
    executablePath: chromiumPath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    await new Promise((resolve, reject) => {
      const server = createServer();
      const message = `Port ${port} (${name}) is in use. Stop the process that holds it, or set PORT_OFFSET.`;
      server.once('error', () => reject(new PrerequisiteError(message)));
      server.listen(port, HOST, () => server.close(resolve));
    });
  }
}
