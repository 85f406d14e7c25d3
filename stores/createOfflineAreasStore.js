import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { formatMegabytes } from '../models/labels.js';
import { LIMITS } from '../models/limits.js';
import {
  AREA_LIMIT_MESSAGE,
  AREA_SIZE_MESSAGE,
  estimateAreaBytes,
  getTileKey,
  listAreaTiles,
  offlineAreaSchema,
} from '../models/offlineAreas.js';
import { parseUserInput, UserFacingError } from '../models/UserFacingError.js';
import { getErrorMessage } from '../services/errorMessages.js';
import { createTileCache } from '../services/tiles/createTileCache.js';
import { downloadTiles } from '../services/tiles/downloadTiles.js';

const STORAGE_KEY = 'offline-areas';
const TILES_PER_PROGRESS_UPDATE = 10;

/** Saved map areas. `tileRevision` changes whenever the saved tiles have changed. */
export function createOfflineAreasStore({ services, userId, storage }) {
  const tileCache = createTileCache(services.fileSystem, userId);
  const store = createStore(() => ({ areas: [], activeAreaIds: [], errorByAreaId: {}, tileRevision: 0 }));
  const downloadsByAreaId = new Map();
  const enqueue = pLimit(1);
  const getAreas = () => store.getState().areas;

  const setArea = (areaId, changes) =>
    store.setState({
      areas: getAreas().map((area) => (area.id === areaId ? { ...area, ...changes } : area)),
    });
  const saveAreas = () => storage.saveRecord(STORAGE_KEY, getAreas());

  function setActivity(areaId, errorMessage) {
    store.setState(({ errorByAreaId, tileRevision }) => ({
      activeAreaIds: [...downloadsByAreaId.keys()],
      errorByAreaId: { ...errorByAreaId, [areaId]: errorMessage },
      tileRevision: tileRevision + 1,
    }));
  }

  async function downloadArea(area, signal) {
    const progress = { savedTileCount: 0, savedBytes: 0 };
    const onTileSaved = (byteCount) => {
      progress.savedTileCount += 1;
      progress.savedBytes += byteCount;
      if (progress.savedTileCount % TILES_PER_PROGRESS_UPDATE === 0) setArea(area.id, progress);
    };
    try {
      // A deletion in progress could remove a tile that this download has just found present.
      await enqueue(() => {});
      await downloadTiles({
        tiles: listAreaTiles(area),
        tileSource: area.tileSource,
        tileCache,
        signal,
        onTileSaved,
      });
      if (progress.savedBytes === 0 && !signal.aborted) {
        progress.savedTileCount = 0;
        throw new UserFacingError("This project's map doesn't cover that area.");
      }
    } finally {
      setArea(area.id, progress);
      await saveAreas();
    }
  }

  /** Downloads the area's missing tiles. A failure is recorded in `errorByAreaId`. */
  function resumeArea(areaId) {
    if (!downloadsByAreaId.has(areaId)) {
      const controller = new AbortController();
      const completion = downloadArea(
        getAreas().find(({ id }) => id === areaId),
        controller.signal,
      )
        .then(() => null, getErrorMessage)
        .then((errorMessage) => {
          downloadsByAreaId.delete(areaId);
          setActivity(areaId, errorMessage);
        });
      downloadsByAreaId.set(areaId, { controller, completion });
      setActivity(areaId, null);
    }
    return downloadsByAreaId.get(areaId).completion;
  }

  async function cancelDownload(areaId) {
    const download = downloadsByAreaId.get(areaId);
    download?.controller.abort();
    await download?.completion;
  }

  async function deleteUnsharedTiles(area) {
    const { tileSource } = area;
    const otherAreas = getAreas().filter(
      (other) => other.id !== area.id && other.tileSource.urlTemplate === tileSource.urlTemplate,
    );
    if (otherAreas.length === 0) return tileCache.deleteSource(tileSource);
    const sharedKeys = new Set(otherAreas.flatMap(listAreaTiles).map(getTileKey));
    const unsharedTiles = listAreaTiles(area).filter((tile) => !sharedKeys.has(getTileKey(tile)));
    return pLimit(16).map(unsharedTiles, (tile) => tileCache.deleteTile(tileSource, tile));
  }

  return {
    ...store,
    tileCache,
    resumeArea,
    cancelDownload,

    async load() {
      store.setState({ areas: (await storage.records.read(STORAGE_KEY, z.array(offlineAreaSchema))) ?? [] });
    },

    /** Stores the area and starts its download. Resolves with its id. */
    async addArea({ name, tileSource, boundsList }) {
      const freeBytes = await tileCache.getFreeBytes();
      if (getAreas().length >= LIMITS.offlineAreas) throw new UserFacingError(AREA_LIMIT_MESSAGE);
      const tileCount = listAreaTiles({ boundsList, tileSource })?.length;
      if (!tileCount) throw new UserFacingError(AREA_SIZE_MESSAGE);
      if (estimateAreaBytes(tileCount) > freeBytes) {
        const size = formatMegabytes(estimateAreaBytes(tileCount));
        throw new UserFacingError(`This phone doesn't have the ${size} of free space that this area needs.`);
      }
      const area = parseUserInput(offlineAreaSchema, {
        id: createUuid(),
        name,
        tileSource,
        boundsList,
        tileCount,
      });
      store.setState({ areas: [...getAreas(), area] });
      await saveAreas();
      resumeArea(area.id);
      return area.id;
    },

    async renameArea(areaId, name) {
      setArea(areaId, { name: parseUserInput(offlineAreaSchema.shape.name, name) });
      await saveAreas();
    },

    /** Marks the area incomplete first, so that an interruption leaves no area that looks whole. */
    async deleteArea(areaId) {
      await cancelDownload(areaId);
      await enqueue(async () => {
        setArea(areaId, { savedTileCount: 0, savedBytes: 0 });
        await saveAreas();
        await deleteUnsharedTiles(getAreas().find(({ id }) => id === areaId));
        store.setState({ areas: getAreas().filter(({ id }) => id !== areaId) });
        await saveAreas();
        setActivity(areaId, null);
      });
    },

    stop: () => Promise.all([...downloadsByAreaId.keys()].map(cancelDownload)),
  };
}
