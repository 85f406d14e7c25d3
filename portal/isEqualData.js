import { isDeepStrictEqual } from 'node:util';

const cloneAsJson = (value) => JSON.parse(JSON.stringify(value ?? null));

/** Compares two values as JSON data, ignoring key order, prototypes and the sign of zero. */
export const isEqualData = (left, right) => isDeepStrictEqual(cloneAsJson(left), cloneAsJson(right));
