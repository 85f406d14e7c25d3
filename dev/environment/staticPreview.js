import sirv from 'sirv';
import { runTool } from '../../scripts/runTool.js';
import { startHttpServer } from '../servers/httpServer.js';

/** Exports the minified browser preview and serves it on `ports.preview`. */
export async function startStaticPreview({ ports, addCleanup }) {
  const outputDirectory = `.cache/preview-${ports.preview}`;
  const exitCode = await runTool(
    'expo',
    ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'],
    {
      addCleanup,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
  const serveFile = sirv(`dev/${outputDirectory}`, { single: true, dev: true });
  addCleanup(
    (await startHttpServer(ports.preview, (request, response) => serveFile(request, response))).close,
  );
}
