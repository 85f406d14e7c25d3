import { formatQuantity } from '../../models/labels.js';
import { readProjectDirectory } from '../projectDirectory.js';
import { formatFileProblem, reportFileProblems } from './output.js';

/** Returns the definition in `directory`, or null after reporting its problems. */
export async function readValidDefinition(directory) {
  const { problems, warnings, ...definition } = await readProjectDirectory(directory);
  for (const warning of warnings) console.error(`Warning: ${formatFileProblem(warning)}`);
  if (problems.length === 0) return definition;
  reportFileProblems(problems);
  return null;
}

export async function runValidate(directory, { json }) {
  const definition = await readValidDefinition(directory);
  if (!definition) return;
  const { project, species, stations, routes } = definition;
  if (json) {
    const routeNames = new Map(routes.map(({ id, name }) => [id, name]));
    const namedStations = stations.map((station) => ({
      ...station,
      routeName: routeNames.get(station.routeId),
    }));
    console.log(JSON.stringify({ project, species, stations: namedStations }));
    return;
  }
  const counts = [
    formatQuantity(species.length, 'species', 'species'),
    formatQuantity(stations.length, 'station'),
    formatQuantity(routes.length, 'route'),
  ];
  console.log(`${project.name} (${project.id}) is valid: ${counts.join(', ')}.`);
}
