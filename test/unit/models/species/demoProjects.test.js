import { readDemoProject } from './fixtures.js';

test.each([
  ['valley-point-counts', 10],
  ['roadside-route', 50],
  ['night-owl-survey', 10],
  ['breeding-atlas', 3],
  ['frog-call-survey', 4],
])("%s is valid and starts at the preview's default position", async (projectId, expectedStationCount) => {
  const { project, stations, problems, warnings } = await readDemoProject(projectId);
  expect([...problems, ...warnings]).toEqual([]);
  expect(project.id).toBe(projectId);
  expect(stations).toHaveLength(expectedStationCount);
  expect(stations[0]).toMatchObject({ lat: 45.39, lng: -76.18 });
});
