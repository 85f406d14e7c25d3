import { v4 as createUuid } from 'uuid';
import { getDestination } from '../../models/geodesy.js';
import { getCurrentStop } from '../../models/stopLifecycle.js';
import { PrerequisiteError } from '../environment/prerequisites.js';

const MINUTE_MS = 60000;
const TRAVEL_MS = 5 * MINUTE_MS;

/** The source has distances but no bearings; the golden angle spreads the pins around the stop. */
const BEARING_STEP = 137.5;

function requireItem(items, key, value) {
  const item = items.find((candidate) => candidate[key].toLowerCase() === value.toLowerCase());
  if (!item) {
    throw new PrerequisiteError(
      `detections.csv refers to ${key} "${value}", which the project does not have.`,
    );
  }
  return item;
}

async function recordStop({ surveys, clock, download }, stop, detections) {
  await surveys.startTimer(stop);
  const startedAt = clock.now();
  const advanceToMinute = (minute) =>
    clock.advanceBy(Math.max(0, startedAt + minute * MINUTE_MS - clock.now()));
  const getMinute = (detection) => detection.minuteOfCount ?? 1;
  for (const [index, entry] of detections
    .toSorted((left, right) => getMinute(left) - getMinute(right))
    .entries()) {
    const id = createUuid();
    advanceToMinute(getMinute(entry) - 1);
    const species = requireItem(download.species, 'code', entry.speciesCode);
    await surveys.addObservation(stop, { id, species, detection: entry.detection ?? undefined });
    if ((entry.count ?? 1) !== 1) await surveys.updateObservation(stop, id, { count: entry.count });
    if (entry.distanceM !== null) {
      await surveys.setObservationPosition(
        stop,
        id,
        getDestination(stop, entry.distanceM, index * BEARING_STEP),
      );
    }
  }
  advanceToMinute(download.project.countMinutes);
  await surveys.endStop(stop);
}

/** Enters one survey of `readDetections` through the actions that the screens call. Resolves with its id. */
export async function recordSurvey(
  { stores: { projects, stations, surveys }, clock, projectId },
  { date, routeName, stops },
) {
  const download = await projects.loadDownload(
    projectId,
    projects.getMembership(projectId).downloadedVersion,
  );
  const routes = await stations.loadRoutes(projectId);
  const route = routeName === null ? routes[0] : requireItem(routes, 'name', routeName);
  const [firstStation, ...laterStations] = stops.map((stop) =>
    requireItem(route.stations, 'name', stop.stationName),
  );
  const surveyId = await surveys.startSurvey({
    projectId,
    routeId: route.id,
    firstStationId: firstStation.id,
    date,
    startTime: '06:00',
    observers: 1,
  });
  for (const [index, { detections }] of stops.entries()) {
    if (index > 0) await surveys.goToStation(surveyId, laterStations[index - 1]);
    await recordStop({ surveys, clock, download }, getCurrentStop(surveys.getStops(surveyId)), detections);
    clock.advanceBy(TRAVEL_MS);
  }
  return surveyId;
}
