import { z } from 'zod';
import { formatInteger } from './labels.js';
import { FORMAT_VERSION, LIMITS } from './limits.js';
import {
  createIntegerSchema,
  createRangeSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  latitudeSchema,
  localDateSchema,
  localTimeSchema,
  longitudeSchema,
  nameSchema,
  speciesCodeSchema,
} from './primitiveSchemas.js';
import { projectSchema, speciesSchema } from './projectSchema.js';

const DETECTION_TYPES = ['heard', 'seen', 'flyover'];
export const EFFORT_TYPES = ['stationary', 'traveling', 'incidental'];

const createTextSchema = (maxLength) =>
  z.string().max(maxLength, `Use at most ${formatInteger(maxLength)} characters.`);
const nonNegativeIntegerSchema = z.int().min(0);

export const fieldValueSchema = createTextSchema(LIMITS.fieldValueLength);
const fieldValuesSchema = z.record(z.string(), fieldValueSchema).default({});

export const observationSchema = z.object({
  id: idSchema,
  stopId: idSchema,
  speciesCode: speciesCodeSchema,
  count: createIntegerSchema(1, LIMITS.individualsPerObservation),
  detection: z.enum(DETECTION_TYPES),
  distanceBand: defaultToNull(nonNegativeIntegerSchema),
  /** True when the observer chose `distanceBand`; it then does not follow the pin. */
  manualBand: z.boolean().default(false),
  distanceM: defaultToNull(nonNegativeIntegerSchema),
  lat: defaultToNull(latitudeSchema),
  lng: defaultToNull(longitudeSchema),
  breedingCode: defaultToNull(z.string().min(1).max(4)),
  sex: defaultToNull(z.enum(['male', 'female'])),
  age: defaultToNull(z.enum(['adult', 'immature', 'juvenile'])),
  minuteOfCount: z.int().min(1),
  late: z.boolean().default(false),
  phaseId: defaultToNull(idSchema),
  repeatPhaseIds: z.array(idSchema).default([]),
  comment: createTextSchema(LIMITS.observationCommentLength).default(''),
  createdAt: instantSchema,
});

export const speciesSnapshotSchema = speciesSchema.omit({ aliases: true, detectionFrequency: true });

const stopContentSchema = z.object({
  id: idSchema,
  surveyId: idSchema,
  order: z.int().min(1),
  stationId: defaultToNull(idSchema),
  stationName: defaultToNull(nameSchema),
  startedAt: defaultToNull(instantSchema),
  endedAt: defaultToNull(instantSchema),
  elapsedSeconds: nonNegativeIntegerSchema.default(0),
  lat: defaultToNull(latitudeSchema),
  lng: defaultToNull(longitudeSchema),
  accuracyM: z.number().default(-1),
  positionSource: defaultToNull(z.enum(['gps', 'station', 'map'])),
  skipped: z.boolean().default(false),
  skipReason: fieldValueSchema.default(''),
  stopFieldValues: fieldValuesSchema,
  /** The species that `observations` refer to, so that the stop is readable without the project. */
  species: z.array(speciesSnapshotSchema).default([]),
  observations: z.array(observationSchema).max(LIMITS.observationsPerStop).default([]),
});

/** A stop on the device. The fields added here are never uploaded. */
export const localStopSchema = stopContentSchema.extend({
  timer: defaultToNull(z.object({ accumulatedMs: z.number(), updatedAt: z.number(), running: z.boolean() })),
  startObservationId: defaultToNull(idSchema),
  stationPosition: defaultToNull(z.object({ lat: latitudeSchema, lng: longitudeSchema })),
  positionLocked: z.boolean().default(false),
  hasReceivedFix: z.boolean().default(false),
});

/** `users/{uid}/surveys/{surveyId}/stops/{stopId}`. A skipped stop has its station's position. */
export const stopDocumentSchema = stopContentSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  userId: z.string(),
  projectId: idSchema,
  /** Equal to the survey's `date`, for date-range queries over the collection group. */
  surveyDate: localDateSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  localDate: localDateSchema,
  localTime: localTimeSchema,
  effortSeconds: nonNegativeIntegerSchema,
});

const surveySummarySchema = z.object({
  stopCount: nonNegativeIntegerSchema,
  skippedStopCount: nonNegativeIntegerSchema,
  observationCount: nonNegativeIntegerSchema,
  individualCount: nonNegativeIntegerSchema,
  speciesCount: nonNegativeIntegerSchema,
});

export const surveyContentSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  id: idSchema,
  userId: z.string(),
  projectId: idSchema,
  routeId: defaultToNull(idSchema),
  routeName: defaultToNull(nameSchema),
  date: localDateSchema,
  startTime: localTimeSchema,
  timeZone: z.string().max(64),
  observers: createIntegerSchema(1, LIMITS.observers),
  weather: fieldValuesSchema,
  endWeather: fieldValuesSchema,
  comment: createTextSchema(LIMITS.surveyCommentLength).default(''),
  allSpeciesReported: defaultToNull(z.boolean()),
  effortType: z.enum(EFFORT_TYPES).default('stationary'),
  travelDistanceM: defaultToNull(
    createRangeSchema(1, LIMITS.travelDistanceM, 'Enter a distance above 0 and up to 1,000 km.').int(),
  ),
  protocol: projectSchema,
  status: z.enum(['draft', 'in_progress', 'queued', 'syncing', 'synced', 'failed']),
  lastError: defaultToNull(z.string()),
  /** Assigned by Submit, together with `summary`. */
  submissionId: defaultToNull(idSchema),
  summary: defaultToNull(surveySummarySchema),
  /** The instant that `date` and `startTime` describe. */
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** Survey fields that only Cloud Functions and the portal command write. */
export const serverSurveyFieldsSchema = z.object({
  externalStatus: z.enum(['off', 'pending', 'sent', 'failed']).default('off'),
  /** `refused`, `unavailable` or `relink-required`. */
  externalErrorCode: defaultToNull(z.string()),
  /** The provider's own explanation of a refusal. */
  externalErrorDetail: defaultToNull(z.string()),
  correctedAt: defaultToNull(instantSchema),
});

/** `users/{uid}/surveys/{surveyId}` as read from Firestore. */
export const surveyDocumentSchema = surveyContentSchema.extend({
  ...serverSurveyFieldsSchema.shape,
  status: z.literal('synced'),
  submissionId: idSchema,
  summary: surveySummarySchema,
  completeChecklist: z.boolean(),
});

/** A survey header on the device, with the state of its upload. */
export const localSurveySchema = surveyContentSchema.extend({
  ...serverSurveyFieldsSchema.shape,
  failureCount: nonNegativeIntegerSchema.default(0),
  nextAttemptAt: defaultToNull(z.number()),
  hasUnknownOutcome: z.boolean().default(false),
});
