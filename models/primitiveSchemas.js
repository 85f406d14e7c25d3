import { z } from 'zod';
import { LIMITS } from './limits.js';

/** Safe as a Firestore document id, a storage key segment and a file name. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}$/, 'Use 1 to 100 letters, digits, hyphens or underscores.');

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(LIMITS.nameLength, `A name can have up to ${LIMITS.nameLength} characters.`);

export const speciesCodeSchema = z
  .string()
  .regex(
    /^[\p{L}\p{N}][\p{L}\p{N}_.+-]{0,19}$/u,
    'A species code has 1 to 20 letters or digits, without spaces or slashes.',
  );

export const createRangeSchema = (minimum, maximum, message) =>
  z.number(message).min(minimum, message).max(maximum, message);

export const createIntegerSchema = (minimum, maximum) => {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return createRangeSchema(minimum, maximum, message).int(message);
};

export const latitudeSchema = createRangeSchema(-90, 90, 'Latitude must be a number from -90 to 90.');
export const longitudeSchema = createRangeSchema(-180, 180, 'Longitude must be a number from -180 to 180.');

/** A UTC instant in ISO 8601 format. Instants are strings on the device and in Firestore. */
export const instantSchema = z.iso.datetime();
export const localDateSchema = z.iso.date('Use a date such as 2027-05-31.');
export const localTimeSchema = z.iso.time({ precision: -1 });

export const defaultToNull = (schema) => schema.nullable().default(null);

export const compareByCreatedAt = (left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt);

export const formatInstant = (epochMs) => new Date(epochMs).toISOString();
