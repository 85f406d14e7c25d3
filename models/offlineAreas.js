import { z } from 'zod';
import { getDestination } from './geodesy.js';
import { formatMegabytes, formatQuantity } from './labels.js';
import { LIMITS } from './limits.js';
import { getTileRanges } from './mapProjection.js';
import { idSchema, nameSchema } from './primitiveSchemas.js';
import { tileSourceSchema } from './projectSchema.js';

const MIN_SAVED_ZOOM = 8;
const MAX_SAVED_ZOOM = 17;
const ESTIMATED_TILE_BYTES = 20000;

export const AREA_LIMIT_MESSAGE = `You can save up to ${LIMITS.offlineAreas} map areas. Delete one to save another.`;
export const AREA_SIZE_MESSAGE = `Too large: the limit is ${formatQuantity(LIMITS.tilesPerArea, 'tile')} per area.`;

export const offlineAreaSchema = z.object({
  id: idSchema,
  name: nameSchema,
  tileSource: tileSourceSchema,
  boundsList: z.array(z.object({ west: z.number(), south: z.number(), east: z.number(), north: z.number() })),
  tileCount: z.int(),
  savedTileCount: z.int().default(0),
  savedBytes: z.int().default(0),
});

export const isAreaComplete = (area) => area.savedTileCount === area.tileCount;

/** The deepest zoom that is saved and requested; both renderers scale its tiles beyond that. */
export const getMaxTileZoom = (tileSource) => Math.min(tileSource.maxZoom, MAX_SAVED_ZOOM);

export const getTileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

export const getTileUrl = (tileSource, tile) =>
  tileSource.urlTemplate.replace(/\{([xyz])\}/g, (_, axis) => tile[axis]);

export const estimateAreaBytes = (tileCount) => tileCount * ESTIMATED_TILE_BYTES;

export function* iterateTiles(bounds, zoom) {
  for (const { z, minX, maxX, minY, maxY } of getTileRanges(bounds, zoom)) {
    for (let x = minX; x <= Math.min(maxX, 2 ** z - 1); x += 1) {
      for (let y = minY; y <= maxY; y += 1) yield { z, x, y };
    }
  }
}

/** Returns the distinct tiles of an area, shallowest first, or null once they exceed LIMITS.tilesPerArea. */
export function listAreaTiles({ boundsList, tileSource }) {
  const tilesByKey = new Map();
  const maxZoom = getMaxTileZoom(tileSource);
  for (let zoom = Math.min(MIN_SAVED_ZOOM, maxZoom); zoom <= maxZoom; zoom += 1) {
    for (const bounds of boundsList) {
      for (const tile of iterateTiles(bounds, zoom)) {
        tilesByKey.set(getTileKey(tile), tile);
        if (tilesByKey.size > LIMITS.tilesPerArea) return null;
      }
    }
  }
  return [...tilesByKey.values()];
}

/** Describes a result of `listAreaTiles`. */
export const formatAreaEstimate = (tiles) =>
  tiles
    ? `${formatQuantity(tiles.length, 'tile')}, about ${formatMegabytes(estimateAreaBytes(tiles.length))}`
    : AREA_SIZE_MESSAGE;

/** Returns one square per station, wide enough for every pin that needs no confirmation. */
export function getStationBoundsList(stations, protocol) {
  const marginM = Math.max(500, protocol.radiusMeters * 2);
  return stations.map((station) => ({
    north: getDestination(station, marginM, 0).lat,
    east: getDestination(station, marginM, 90).lng,
    south: getDestination(station, marginM, 180).lat,
    west: getDestination(station, marginM, 270).lng,
  }));
}

/** Returns true if a complete area of `tileSource` contains `position`. */
export function isPositionSaved(areas, tileSource, { lat, lng }) {
  const containsPosition = ({ west, south, east, north }) =>
    lat >= south && lat <= north && (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);
  return areas.some(
    (area) =>
      isAreaComplete(area) &&
      area.tileSource.urlTemplate === tileSource.urlTemplate &&
      area.boundsList.some(containsPosition),
  );
}
