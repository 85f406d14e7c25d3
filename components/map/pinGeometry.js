import { getScreenPoint } from '../../models/mapProjection.js';

export const PIN_HEIGHT = 20;
export const PIN_STEM = 7;
const HIT_MARGIN = 4;

/** Beyond this number of pins, labels would hide each other and slow down panning. */
export const MAX_LABELLED_PINS = 80;

export const getPinWidth = (pin) => Math.max(24, pin.label.length * 8.5 + 10);

/** Returns the pins whose label or tip is at the screen point, in drawing order. */
export function findPinsAtPoint(pins, viewport, { x, y }) {
  return pins.filter((pin) => {
    const tip = getScreenPoint(viewport, pin);
    const isWithinWidth = Math.abs(x - tip.x) <= getPinWidth(pin) / 2 + HIT_MARGIN;
    return isWithinWidth && y <= tip.y + HIT_MARGIN && y >= tip.y - PIN_STEM - PIN_HEIGHT - HIT_MARGIN;
  });
}
