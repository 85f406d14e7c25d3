import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readProjectDirectory } from '../../../portal/projectDirectory.js';
import { inheritPublishedIds } from '../../../portal/stableIds.js';
import { buildProtocol } from '../../support/builders.js';

const VALID_FILES = {
  'project.json': JSON.stringify(buildProtocol()),
  'species.csv': 'code,commonName\nAMRO,American Robin',
};

async function readFiles(files) {
  const directory = mkdtempSync(path.join(tmpdir(), 'pipitpoint-test-'));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(directory, name), text);
  return readProjectDirectory(directory).finally(() => rmSync(directory, { recursive: true }));
}

const readStations = (rows) =>
  readFiles({ ...VALID_FILES, 'Stations.CSV': ['route,name,lat,lng', ...rows].join('\n') });

describe('readProjectDirectory', () => {
  test('reads a project without stations', async () => {
    expect(await readFiles(VALID_FILES)).toMatchObject({
      project: buildProtocol(),
      species: [{ code: 'AMRO', sortOrder: 1, projectIds: ['test-project'] }],
      stations: [],
      routes: [],
      problems: [],
    });
  });

  test('assigns repeatable, distinct ids and a default route', async () => {
    const rows = [',Gate,1,1', ',Gate,2,2', 'East,Gate,3,3'];
    const { stations, routes } = await readStations(rows);
    expect(routes.map(({ name }) => name)).toEqual(['Main route', 'East']);
    expect(stations.map(({ routeId }) => routeId)).toEqual([routes[0].id, routes[0].id, routes[1].id]);
    expect(new Set(stations.map(({ id }) => id)).size).toBe(3);
    expect((await readStations(rows)).stations).toEqual(stations);
  });

  test('reports the problems of all files together', async () => {
    const { problems } = await readFiles({
      'species.csv': 'code,name\nA,a\nA,b',
      'stations.csv': 'lat,lng\n91,0',
    });
    expect(problems.map(({ file, row }) => [file, row])).toEqual([
      ['project.json', null],
      ['species.csv', 3],
      ['stations.csv', 2],
    ]);
  });

  test.each([
    [{ 'stations.xlsx': 'PK' }, /Save it as stations.csv/],
    [{ 'stations.csv': 'lat,lng\n1,1', 'stations.gpx': '<gpx/>' }, /Keep one station file/],
  ])('does not ignore a station file in %j', async (files, pattern) => {
    const { problems } = await readFiles({ ...VALID_FILES, ...files });
    expect(problems).toMatchObject([{ message: expect.stringMatching(pattern) }]);
  });
});

describe('inheritPublishedIds', () => {
  // An expected index of -1 is a new id.
  test.each([
    ['a reorder and an insertion', ['East,New,9,9', 'East,B,2,2', 'East,A,1,1'], [-1, 1, 0]],
    ['a rename', ['East,Gate,1,1', 'East,B,2,2'], [0, 1]],
    ['a move', ['East,A,1.001,1', 'East,B,2,2'], [0, 1]],
    ['the reuse of a former name', ['East,Gate,1,1', 'East,A,9,9'], [0, -1]],
    ['a route rename with a move', ['Ridge,A,1.001,1', 'Ridge,B,2,2'], [0, 1]],
  ])('keeps ids through %s', async (_, rows, expectedIndexes) => {
    const published = await readStations(['East,A,1,1', 'East,B,2,2']);
    const { stations, routes } = inheritPublishedIds(await readStations(rows), published);
    const publishedIds = published.stations.map(({ id }) => id);
    expect(stations.map(({ id }) => publishedIds.indexOf(id))).toEqual(expectedIndexes);
    expect(new Set([routes[0].id, ...stations.map(({ routeId }) => routeId)])).toEqual(
      new Set([published.routes[0].id]),
    );
  });
});
