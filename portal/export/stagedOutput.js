import { mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PortalError } from '../PortalError.js';

/**
 * Calls `writeFiles(getStagingPath)`, which returns `[stagingPath, finalPath]` pairs, and then renames the files.
 * Until then they are `*.partial` files in a hidden directory, which is removed on failure and on process exit.
 */
export async function writeStagedOutput({ outputPath, isDirectory }, writeFiles) {
  const existing = statSync(outputPath, { throwIfNoEntry: false });
  if (existing && !(isDirectory ? existing.isDirectory() : existing.isFile())) {
    throw new PortalError(
      `--output must be a ${isDirectory ? 'directory' : 'file'} for this format: ${outputPath}`,
    );
  }
  // A rename is atomic only within one file system.
  const parentDirectory = existing?.isDirectory() ? outputPath : path.dirname(outputPath);
  mkdirSync(parentDirectory, { recursive: true });
  const stagingDirectory = mkdtempSync(path.join(parentDirectory, '.partial-export-'));
  const removeStagingDirectory = () => rmSync(stagingDirectory, { recursive: true, force: true });
  process.once('exit', removeStagingDirectory);
  try {
    const renames = await writeFiles((name) => path.join(stagingDirectory, `${name}.partial`));
    if (isDirectory) {
      mkdirSync(outputPath, { recursive: true });
      // Removing the previous tables first means that no interruption leaves tables of two exports together.
      for (const [, finalPath] of renames) rmSync(finalPath, { force: true });
    }
    for (const [stagingPath, finalPath] of renames) renameSync(stagingPath, finalPath);
  } finally {
    process.off('exit', removeStagingDirectory);
    removeStagingDirectory();
  }
}
