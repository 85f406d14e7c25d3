import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { getTileUrl } from '../../models/offlineAreas.js';
import { UserFacingError } from '../../models/UserFacingError.js';

const CONCURRENCY = 4;
const ATTEMPTS_PER_TILE = 3;
const TILE_TIMEOUT_MS = 20000;

/** Leading and trailing bytes of PNG and JPEG. The trailer shows that the image is not truncated. */
const IMAGE_MARKERS = [
  { header: [0x89, 0x50, 0x4e, 0x47], trailer: [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] },
  { header: [0xff, 0xd8, 0xff], trailer: [0xff, 0xd9] },
];

function isCompleteImage(bytes) {
  const hasMarker = (marker, offset) => marker.every((byte, index) => bytes[offset + index] === byte);
  return IMAGE_MARKERS.some(
    ({ header, trailer }) => hasMarker(header, 0) && hasMarker(trailer, bytes.length - trailer.length),
  );
}

/** Returns the image, or null if the source has no tile there. */
async function requestTile(url, signal) {
  const response = await fetch(url, { signal });
  if (response.status === 404 || response.status === 204) return null;
  if (!response.ok) throw new Error(`GET ${url} returned HTTP ${response.status}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!isCompleteImage(bytes)) {
    throw new Error(`GET ${url} returned ${bytes.length} bytes that are not a PNG or JPEG image`);
  }
  return bytes;
}

async function fetchTile(url, signal, attemptNumber = 1) {
  try {
    return await pTimeout(requestTile(url, signal), { milliseconds: TILE_TIMEOUT_MS });
  } catch (cause) {
    if (attemptNumber < ATTEMPTS_PER_TILE && !signal.aborted) {
      return fetchTile(url, signal, attemptNumber + 1);
    }
    throw new UserFacingError("The map server isn't sending the map. Check your connection, then resume.", {
      cause,
    });
  }
}

/** Returns the size of the saved tile, or 0 if the source has none. */
async function saveTile({ tileCache, tileSource, signal }, tile) {
  const savedSize = await tileCache.getTileSize(tileSource, tile);
  if (savedSize !== null) return savedSize;
  const bytes = await fetchTile(getTileUrl(tileSource, tile), signal);
  if (!bytes) return 0;
  await tileCache.writeTile(tileSource, tile, bytes).catch((cause) => {
    throw new UserFacingError('This phone is out of storage space. Free some space, then resume.', { cause });
  });
  return bytes.length;
}

/**
 * Saves the missing ones of `tiles` and calls `onTileSaved(byteCount)` for each tile. Stops at the first failure
 * or when `signal` aborts, and settles only after every started write has finished.
 */
export async function downloadTiles({ tiles, onTileSaved, ...options }) {
  let firstError = null;
  await pLimit(CONCURRENCY).map(tiles, async (tile) => {
    if (firstError || options.signal.aborted) return;
    try {
      onTileSaved(await saveTile(options, tile));
    } catch (error) {
      firstError ??= error;
    }
  });
  if (firstError && !options.signal.aborted) throw firstError;
}
