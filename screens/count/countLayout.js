import { STRIP_HEIGHT } from '../../components/ChipStrip.js';
import { FONT_SIZES, LARGE_TEXT_SCALE, TOUCH_TARGET } from '../../theme/tokens.js';

export const GRID_GAP = 2;
export const MIN_MAP_HEIGHT = 150;

const MIN_BUTTON_WIDTH = 88;
const MIN_COLUMN_COUNT = 3;
const MAX_COLUMN_COUNT = 6;
const MAP_SHARE = 0.35;
const REDUCED_MAP_SHARE = 0.28;
const MIN_ROW_COUNT = 2;
const PREFERRED_ROW_COUNT = 5;
const MAX_ROW_COUNT = 7;

/**
 * Sizes the species grid within `width` × `height`, which it shares with the map and `stripCount` bars. The map
 * keeps MAP_SHARE of the window, and gives up some of it only to reach PREFERRED_ROW_COUNT.
 */
export function getCountLayout({ width, height, windowHeight, stripCount, textScale, fontScale }) {
  const requestedScale = textScale * Math.min(fontScale, LARGE_TEXT_SCALE);
  const scale = Math.max(1, Math.min(requestedScale, width / MIN_COLUMN_COUNT / MIN_BUTTON_WIDTH));
  const buttonHeight = Math.round(TOUCH_TARGET * scale);
  const countRows = (mapShare) =>
    Math.floor((height - stripCount * STRIP_HEIGHT - windowHeight * mapShare) / (buttonHeight + GRID_GAP));
  const rowCount = Math.max(
    countRows(MAP_SHARE),
    Math.min(PREFERRED_ROW_COUNT, countRows(REDUCED_MAP_SHARE)),
  );
  return {
    buttonHeight,
    fontSize: FONT_SIZES.compact * scale,
    overflows: rowCount < MIN_ROW_COUNT,
    columnCount: Math.min(
      MAX_COLUMN_COUNT,
      Math.max(MIN_COLUMN_COUNT, Math.floor(width / (MIN_BUTTON_WIDTH * scale))),
    ),
    rowCount: Math.min(MAX_ROW_COUNT, Math.max(MIN_ROW_COUNT, rowCount)),
  };
}
