import { v5 as createNameBasedUuid } from 'uuid';
import { FORMAT_VERSION } from '../../models/limits.js';
import { getTileKey } from '../../models/offlineAreas.js';

/**
 * A user's saved tiles, one directory per source in the `{z}/{x}/{y}` layout that react-native-maps reads.
 * Paths are relative to the document directory, whose location changes between iOS app updates.
 */
export function createTileCache(fileSystem, userId) {
  const userDirectory = `tiles/v${FORMAT_VERSION}/${userId}`;
  const getSourceDirectory = ({ urlTemplate }) =>
    `${userDirectory}/${createNameBasedUuid(urlTemplate, createNameBasedUuid.URL)}`;
  const getTilePath = (tileSource, tile) => `${getSourceDirectory(tileSource)}/${getTileKey(tile)}`;

  return {
    getDirectoryUri: (tileSource) => fileSystem.getDirectoryUri(getSourceDirectory(tileSource)),
    getTileUri: (tileSource, tile) => fileSystem.getFileUri(getTilePath(tileSource, tile)),
    getTileSize: (tileSource, tile) => fileSystem.getFileSize(getTilePath(tileSource, tile)),
    writeTile: (tileSource, tile, bytes) => fileSystem.writeFile(getTilePath(tileSource, tile), bytes),
    deleteTile: (tileSource, tile) => fileSystem.deleteFile(getTilePath(tileSource, tile)),
    deleteSource: (tileSource) => fileSystem.deleteDirectory(getSourceDirectory(tileSource)),
    getFreeBytes: () => fileSystem.getFreeBytes(),
    clear: () => fileSystem.deleteDirectory(userDirectory),
  };
}
