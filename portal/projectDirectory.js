import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseProjectFile } from '../formats/projectFile.js';
import { parseSpeciesFile } from '../formats/speciesFile.js';
import { parseStationFile } from '../formats/stationFile.js';
import { templateStationSchema } from '../models/stationSchema.js';
import { createStableId } from './stableIds.js';

const DEFAULT_ROUTE_NAME = 'Main route';

function createTemplates(projectId, parsedStations) {
  const routesById = new Map();
  const occurrencesByName = new Map();
  const stations = parsedStations.map(({ routeName, ...station }) => {
    const name = routeName ?? DEFAULT_ROUTE_NAME;
    const routeId = createStableId(projectId, name.toLowerCase());
    routesById.set(routeId, { id: routeId, name });
    const nameKey = `${routeId}:${station.name.toLowerCase()}`;
    occurrencesByName.set(nameKey, (occurrencesByName.get(nameKey) ?? 0) + 1);
    const id = createStableId(nameKey, occurrencesByName.get(nameKey));
    return templateStationSchema.parse({ ...station, id, projectId, routeId });
  });
  return { stations, routes: [...routesById.values()] };
}

/**
 * Reads project.json, species.csv and the optional station file of `directory`. Returns
 * `{project, species, stations, routes, problems, warnings}`; a problem or warning is `{file, row, message}`.
 * The definition can be published only if `problems` is empty.
 */
export async function readProjectDirectory(directory) {
  const problems = [];
  const addProblem = (file, message) => problems.push({ file, row: null, message });
  const emptyResult = { project: null, species: [], stations: [], routes: [], problems, warnings: [] };

  let fileNames;
  try {
    fileNames = (await readdir(directory)).sort();
  } catch (error) {
    addProblem(directory, `The directory cannot be read (${error.code}).`);
    return emptyResult;
  }

  async function parseFile(expectedName, parseBytes) {
    const file = fileNames.find((name) => name.toLowerCase() === expectedName) ?? expectedName;
    let bytes;
    try {
      bytes = await readFile(path.join(directory, file));
    } catch (error) {
      addProblem(
        file,
        error.code === 'ENOENT' ? 'The file is missing.' : `The file cannot be read (${error.code}).`,
      );
      return {};
    }
    const result = parseBytes(bytes);
    for (const problem of result.problems) problems.push({ file, ...problem });
    return result;
  }

  async function parseStations() {
    const candidates = fileNames.filter((name) => /^stations\./i.test(name));
    const [fileName, ...otherNames] = candidates.filter((name) => /^stations\.(csv|gpx|kml)$/i.test(name));
    if (otherNames.length > 0) {
      addProblem(fileName, `Keep one station file; there is also ${otherNames.join(' and ')}.`);
    }
    if (fileName) return parseFile(fileName.toLowerCase(), (bytes) => parseStationFile({ fileName, bytes }));
    if (candidates.length > 0) {
      addProblem(candidates[0], 'Save it as stations.csv, stations.gpx or stations.kml.');
    }
    return {};
  }

  const { project = null } = await parseFile('project.json', parseProjectFile);
  const { species = [], ignoredHeaders = [] } = await parseFile('species.csv', parseSpeciesFile);
  const { stations = [] } = await parseStations();
  const warnings = ignoredHeaders.map((header) => ({
    file: 'species.csv',
    row: null,
    message: `The column "${header}" is ignored.`,
  }));
  if (!project) return { ...emptyResult, warnings };
  return {
    project,
    species: species.map((entry) => ({ ...entry, projectIds: [project.id] })),
    ...createTemplates(project.id, stations),
    problems,
    warnings,
  };
}
