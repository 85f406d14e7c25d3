import { readdirSync } from 'node:fs';
import path from 'node:path';
import { readProjectDirectory } from '../../portal/projectDirectory.js';
import { publishProject } from '../../portal/publishProject.js';
import { getTileSource } from '../servers/tileServer.js';
import { getOrigin } from './addresses.js';
import { PrerequisiteError } from './prerequisites.js';

const PROJECTS_DIRECTORY = 'dev/projects';

/** Shows the app's behaviour for a project without a tile source. */
const PROJECT_WITHOUT_MAP = 'frog-call-survey';

/** Publishes a project directory with `projectOverrides` applied. Resolves with its content. */
export async function publishDirectory(firestore, directory, projectOverrides) {
  const content = await readProjectDirectory(directory);
  if (content.problems.length > 0) {
    throw new PrerequisiteError(
      `${directory} is not a valid project. Run: npm run portal -- validate ${directory}`,
    );
  }
  Object.assign(content.project, projectOverrides);
  await publishProject(firestore, content);
  return content;
}

export async function seedProjects(firestore, ports) {
  const tileSource = getTileSource(getOrigin(ports.tiles));
  const entries = readdirSync(PROJECTS_DIRECTORY, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  for (const { name } of entries) {
    await publishDirectory(
      firestore,
      path.join(PROJECTS_DIRECTORY, name),
      name !== PROJECT_WITHOUT_MAP && { tileSource },
    );
  }
}
