import { PNG } from 'pngjs';
import { startHttpServer } from './httpServer.js';

const TILE_SIZE = 256;
const MAX_ZOOM = 16;
const TERRAIN_SEED = 8;
const WATER_LEVEL = 0.33;
const CONTOURS_PER_UNIT = 36;
const COLORS = {
  water: [166, 206, 227],
  marsh: [203, 226, 212],
  field: [240, 238, 214],
  forest: [196, 220, 172],
  contour: [190, 178, 138],
};

function hashCell(x, y) {
  const mixed = Math.imul(x, 374761393) + Math.imul(y, 668265263) + TERRAIN_SEED;
  return (Math.imul(mixed ^ (mixed >>> 13), 1274126177) >>> 0) / 2 ** 32;
}

/** Smooth value noise from 0 to 1. */
function getNoise(x, y) {
  const [cellX, cellY] = [Math.floor(x), Math.floor(y)];
  const interpolateValue = (start, end, ratio) => start + (end - start) * ratio * ratio * (3 - 2 * ratio);
  const getRowValue = (row) => interpolateValue(hashCell(cellX, row), hashCell(cellX + 1, row), x - cellX);
  return interpolateValue(getRowValue(cellY), getRowValue(cellY + 1), y - cellY);
}

/** `x` and `y` are in tiles of MAX_ZOOM, so the terrain is the same at every zoom. */
const getElevation = (x, y) =>
  0.55 * getNoise(x / 6, y / 6) + 0.33 * getNoise(x / 1.3, y / 1.3) + 0.12 * getNoise(x * 2.3, y * 2.3);

function getTerrainColor(x, y, pixelSize) {
  const elevation = getElevation(x, y);
  if (elevation < WATER_LEVEL) return COLORS.water;
  if (elevation < WATER_LEVEL + 0.025) return COLORS.marsh;
  const crossesContour = (neighbor) =>
    Math.floor(neighbor * CONTOURS_PER_UNIT) !== Math.floor(elevation * CONTOURS_PER_UNIT);
  if (
    pixelSize < 0.02 &&
    (crossesContour(getElevation(x + pixelSize, y)) || crossesContour(getElevation(x, y + pixelSize)))
  ) {
    return COLORS.contour;
  }
  return 0.75 * getNoise(x * 1.7, y * 1.7) + 0.25 * getNoise(x * 7, y * 7) > 0.5
    ? COLORS.forest
    : COLORS.field;
}

export function renderTile({ z, x, y }) {
  const image = new PNG({ width: TILE_SIZE, height: TILE_SIZE });
  image.data.fill(255);
  const pixelSize = 2 ** (MAX_ZOOM - z) / TILE_SIZE;
  for (let index = 0; index < TILE_SIZE ** 2; index += 1) {
    const [column, row] = [
      x * TILE_SIZE + (index % TILE_SIZE),
      y * TILE_SIZE + Math.floor(index / TILE_SIZE),
    ];
    image.data.set(getTerrainColor(column * pixelSize, row * pixelSize, pixelSize), index * 4);
  }
  return PNG.sync.write(image, { filterType: 1 });
}

export const getTileSource = (origin) => ({
  urlTemplate: `${origin}/{z}/{x}/{y}.png`,
  maxZoom: MAX_ZOOM,
  attribution: 'Generated demo terrain',
});

/** Serves generated terrain at `/{z}/{x}/{y}.png`. */
export function startTileServer({ port }) {
  const tilesByPath = new Map();
  return startHttpServer(port, (_request, response, { pathname }) => {
    const [z, x, y] = /^\/(\d+)\/(\d+)\/(\d+)\.png$/.exec(pathname)?.slice(1).map(Number) ?? [];
    if (z === undefined || z > MAX_ZOOM) return response.writeHead(404).end();
    if (!tilesByPath.has(pathname)) tilesByPath.set(pathname, renderTile({ z, x, y }));
    return response.writeHead(200, { 'content-type': 'image/png' }).end(tilesByPath.get(pathname));
  });
}
