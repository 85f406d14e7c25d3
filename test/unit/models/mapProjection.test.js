import fc from 'fast-check';
import { computeDestinationPoint, getDistance } from 'geolib';
import {
  fitCamera,
  getPositionAtPoint,
  getScreenPoint,
  MAX_ZOOM,
  MIN_ZOOM,
} from '../../../models/mapProjection.js';
import { addObservation, updateObservation } from '../../../models/observations.js';
import { getStationBoundsList, listAreaTiles } from '../../../models/offlineAreas.js';
import { createStop } from '../../../models/stopLifecycle.js';
import { encodeStop, storedStopSchema } from '../../../services/storage/stopRecord.js';
import { buildProtocol, buildStation, buildSurvey, getSpecies } from '../../support/builders.js';

const SIZE = { width: 390, height: 330 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

/** Uniformly distributed, which `fc.double` is not. */
const createRange = (minimum, maximum) =>
  fc.integer({ min: 0, max: 1e9 }).map((step) => minimum + ((maximum - minimum) * step) / 1e9);

const createViewports = (minZoom) =>
  fc
    .record({
      center: fc.record({
        lat: createRange(-70, 70),
        lng: fc.oneof(createRange(-180, 180), createRange(179.9999, 180), createRange(-180, -179.9999)),
      }),
      zoom: createRange(minZoom, MAX_ZOOM),
      bearing: createRange(0, 360),
    })
    .map((camera) => ({ ...camera, ...SIZE }));

/** Returns the observation as read back from storage after a tap at `point`. */
function storeTap(viewport, point) {
  const survey = buildSurvey();
  const stop = createStop({ id: 'stop-1', survey, order: 1, station: buildStation(1, viewport.center) });
  const countedStop = addObservation(stop, survey.protocol, {
    id: 'bird',
    species: getSpecies('AMRO'),
    detection: 'heard',
    now: 0,
  });
  const placedStop = updateObservation(countedStop, survey.protocol, 'bird', {
    position: getPositionAtPoint(viewport, point),
  });
  return storedStopSchema.parse(JSON.parse(JSON.stringify(encodeStop(placedStop)))).observations[0];
}

test('a tap on a drawn position is stored within 1 m of it at any zoom and rotation', () => {
  fc.assert(
    fc.property(
      createViewports(MIN_ZOOM),
      createRange(0, 5000),
      createRange(0, 360),
      (viewport, distanceM, bearing) => {
        const { latitude, longitude } = computeDestinationPoint(viewport.center, distanceM, bearing);
        const position = { lat: latitude, lng: longitude };
        expect(
          getDistance(storeTap(viewport, getScreenPoint(viewport, position)), position, 0.001),
        ).toBeLessThan(1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a tap is stored within 1 m of the position that the map scale and rotation imply', () => {
  fc.assert(
    fc.property(
      createViewports(14),
      createRange(0, 160),
      createRange(0, 360),
      (viewport, pixels, screenAngle) => {
        const metresPerPixel =
          (156543.034 * Math.cos((viewport.center.lat * Math.PI) / 180)) / 2 ** viewport.zoom;
        const expected = computeDestinationPoint(
          viewport.center,
          pixels * metresPerPixel,
          viewport.bearing + screenAngle,
        );
        const radians = (screenAngle * Math.PI) / 180;
        const point = {
          x: SIZE.width / 2 + pixels * Math.sin(radians),
          y: SIZE.height / 2 - pixels * Math.cos(radians),
        };
        expect(getDistance(storeTap(viewport, point), expected, 0.001)).toBeLessThan(1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a camera and an offline area span the antimeridian by the short way', () => {
  const positions = [
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ];
  const camera = fitCamera({ positions, radiusM: 100 }, SIZE);
  expect(Math.abs(camera.center.lng)).toBeCloseTo(180, 4);
  expect(camera.zoom).toBeGreaterThan(16);

  const tiles = listAreaTiles({
    boundsList: getStationBoundsList(positions, buildProtocol()),
    tileSource: { maxZoom: 16 },
  });
  expect(tiles.length).toBeLessThan(60);
  expect(tiles.filter(({ z }) => z === 8).map(({ x }) => x)).toEqual([255, 0]);
});
