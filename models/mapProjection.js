// Conversions between positions and screen points. A viewport is `{center, zoom, bearing, width, height}`;
// `bearing` is the compass direction at the top of the screen, in degrees.
import { SphericalMercator } from '@mapbox/sphericalmercator';
import { getDestination } from './geodesy.js';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 21;

/** Leaves room for the labels of the outermost pins. */
const FIT_MARGIN_FACTOR = 1.5;

const mercator = new SphericalMercator({ size: TILE_SIZE });
const WORLD_WIDTH = 2 * mercator.forward([180, 0])[0];

/** Reduces a projected x coordinate or difference to the range of one world, across the antimeridian. */
const wrapX = (x) => x - WORLD_WIDTH * Math.round(x / WORLD_WIDTH);

const getPixelsPerUnit = (zoom) => (TILE_SIZE * 2 ** zoom) / WORLD_WIDTH;
const projectPosition = ({ lat, lng }) => mercator.forward([lng, lat]);

export const clampZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

function rotateVector(x, y, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [x * Math.cos(radians) - y * Math.sin(radians), x * Math.sin(radians) + y * Math.cos(radians)];
}

export function getScreenPoint(viewport, position) {
  const [centerX, centerY] = projectPosition(viewport.center);
  const [x, y] = projectPosition(position);
  const scale = getPixelsPerUnit(viewport.zoom);
  const [offsetX, offsetY] = rotateVector(
    wrapX(x - centerX) * scale,
    (centerY - y) * scale,
    -viewport.bearing,
  );
  return { x: viewport.width / 2 + offsetX, y: viewport.height / 2 + offsetY };
}

export function getPositionAtPoint(viewport, { x, y }) {
  const [centerX, centerY] = projectPosition(viewport.center);
  const scale = getPixelsPerUnit(viewport.zoom);
  const [offsetX, offsetY] = rotateVector(x - viewport.width / 2, y - viewport.height / 2, viewport.bearing);
  const [lng, lat] = mercator.inverse([wrapX(centerX + offsetX / scale), centerY - offsetY / scale]);
  // Seven decimals resolve about 1 cm.
  return { lat: Number(lat.toFixed(7)), lng: Number(lng.toFixed(7)) };
}

export function getPixelsPerMetre(position, zoom) {
  const unitsPerMetre = wrapX(
    projectPosition(getDestination(position, 1, 90))[0] - projectPosition(position)[0],
  );
  return unitsPerMetre * getPixelsPerUnit(zoom);
}

/** Returns the `{center, zoom}` that shows every position with a margin of `radiusM` around it. */
export function fitCamera({ positions, radiusM }, { width, height }) {
  if (positions.length === 0) return { center: { lat: 40, lng: -60 }, zoom: MIN_ZOOM };
  const reference = { center: positions[0], zoom: 0, bearing: 0, width: 0, height: 0 };
  const points = positions.map((position) => getScreenPoint(reference, position));
  const getExtent = (axis) => {
    const values = points.map((point) => point[axis]);
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    const length = (maximum - minimum) * FIT_MARGIN_FACTOR + 2 * radiusM * getPixelsPerMetre(positions[0], 0);
    return { middle: (minimum + maximum) / 2, length };
  };
  const [horizontal, vertical] = [getExtent('x'), getExtent('y')];
  return {
    center: getPositionAtPoint(reference, { x: horizontal.middle, y: vertical.middle }),
    zoom: clampZoom(Math.log2(Math.min(width / horizontal.length, height / vertical.length))),
  };
}

/** Returns `{west, south, east, north}` of a north-up viewport; `west > east` across the antimeridian. */
export function getViewportBounds(viewport) {
  const northWest = getPositionAtPoint(viewport, { x: 0, y: 0 });
  const southEast = getPositionAtPoint(viewport, { x: viewport.width, y: viewport.height });
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

/** Returns the tile index ranges that cover `bounds` at zoom `z`: two if it crosses the antimeridian. */
export function getTileRanges({ west, south, east, north }, z) {
  const spans =
    west <= east
      ? [[west, east]]
      : [
          [west, 180],
          [-180, east],
        ];
  return spans.map(([left, right]) => ({ z, ...mercator.xyz([left, south, right, north], z) }));
}

export function getTileOrigin({ x, y, z }) {
  const [lng, , , lat] = mercator.bbox(x, y, z);
  return { lat, lng };
}
