import { isDeepStrictEqual } from 'node:util';

/** Firestore stores NaN and Infinity, which JSON would turn into null. */
const replaceNonFinite = (_, value) =>
  typeof value === 'number' && !Number.isFinite(value) ? String(value) : value;

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value ?? null, replaceNonFinite));

/** Compares two values as JSON data, ignoring key order, prototypes and the sign of zero. */
export const isEqualData = (left, right) => isDeepStrictEqual(cloneAsJson(left), cloneAsJson(right));
