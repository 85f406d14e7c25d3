import { z } from 'zod';
import { BREEDING_CATEGORIES, STANDARD_BREEDING_CODES } from './breedingCodes.js';
import { LIMITS } from './limits.js';
import {
  createIntegerSchema,
  createRangeSchema,
  defaultToNull,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  speciesCodeSchema,
} from './primitiveSchemas.js';

/** Protocol values that apply when project.json omits them, by `surveyType`. */
const PROTOCOL_DEFAULTS = {
  point_count: { targetSpeciesOnly: false, breedingCodes: [] },
  owl_nocturnal: { targetSpeciesOnly: true, breedingCodes: [] },
  atlas: { targetSpeciesOnly: false, breedingCodes: STANDARD_BREEDING_CODES },
  other: { targetSpeciesOnly: false, breedingCodes: [] },
};

const SURVEY_TYPE_IDS = Object.keys(PROTOCOL_DEFAULTS);

const createUniqueListSchema = (itemSchema, maxLength, getKey) =>
  z
    .array(itemSchema)
    .max(maxLength)
    .refine((items) => new Set(items.map(getKey)).size === items.length, 'The list has a duplicate entry.');

const fieldIdSchema = z
  .string()
  .regex(/^\p{L}[\p{L}\p{N} _-]{0,39}$/u, 'A field id starts with a letter and has up to 40 characters.');
const fieldIdListSchema = createUniqueListSchema(fieldIdSchema, LIMITS.fieldCount, (id) => id).default([]);

const choiceValueSchema = z.union([nameSchema, z.number().transform(String)]);

const fieldDefinitionSchema = z
  .object({
    label: nameSchema.optional(),
    type: z.enum(['choice', 'number', 'counter', 'checkbox', 'text']).optional(),
    choices: createUniqueListSchema(
      z.union([
        choiceValueSchema.transform((value) => ({ value, label: value })),
        z.object({ value: choiceValueSchema, label: nameSchema }),
      ]),
      50,
      (choice) => choice.value,
    ).optional(),
    unit: z.string().max(20).optional(),
    min: z.number().optional(),
    max: z.number().optional(),
  })
  .refine((field) => field.type !== 'choice' || field.choices?.length > 0, 'A choice field needs choices.');

const phaseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  durationSeconds: createIntegerSchema(1, 86400),
  instruction: z.string().max(300).default(''),
});

const breedingCodeSchema = z.object({
  code: z.string().trim().min(1).max(4),
  category: z.enum(BREEDING_CATEGORIES),
  meaning: nameSchema,
});

export const tileSourceSchema = z.object({
  urlTemplate: z
    .string()
    .max(500)
    .regex(
      /^(https:\/\/|http:\/\/(?=(127\.0\.0\.1|localhost)[:/]))(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})([^\s{}]|\{[xyz]\})+$/,
      'The template must be an https address whose only placeholders are {z}, {x} and {y}.',
    ),
  maxZoom: createIntegerSchema(1, 22),
  attribution: z.string().trim().min(1).max(300),
});

const projectShape = {
  id: idSchema,
  name: nameSchema,
  surveyType: z.enum(SURVEY_TYPE_IDS),
  region: nameSchema,
  seasonStart: localDateSchema,
  seasonEnd: localDateSchema,
  countMinutes: createIntegerSchema(0, 1440),
  radiusMeters: createIntegerSchema(1, 100000),
  distanceBands: z
    .array(createIntegerSchema(1, 100000))
    .max(20)
    .refine(
      (bounds) => bounds.every((bound, index) => index === 0 || bound > bounds[index - 1]),
      'Distance bands must be ascending upper bounds in metres.',
    )
    .default([]),
  multiStop: z.boolean(),
  maxStops: createIntegerSchema(1, LIMITS.stopsPerSurvey),
  weatherFields: fieldIdListSchema,
  protocolVersion: z.int().min(1).default(1),
  description: z.string().max(4000).default(''),
  phases: createUniqueListSchema(phaseSchema, 60, (phase) => phase.id).default([]),
  stopFields: fieldIdListSchema,
  fieldDefinitions: z.record(fieldIdSchema, fieldDefinitionSchema).default({}),
  breedingCodes: createUniqueListSchema(breedingCodeSchema, 50, (entry) => entry.code).optional(),
  tileSource: defaultToNull(tileSourceSchema),
  targetSpeciesOnly: z.boolean().optional(),
};

export const PROJECT_FIELD_NAMES = Object.keys(projectShape);

/** Runs a cross-field refinement whenever `fieldNames` are valid, so that one parse reports every problem. */
const requireValidFields = (fieldNames) => (payload) =>
  payload.issues.every((issue) => issue.path?.length > 0 && !fieldNames.includes(issue.path[0]));

/** project.json, and the protocol snapshot of a survey. Parsing its own output is the identity. */
export const projectSchema = z
  .object(projectShape)
  .refine((project) => project.seasonStart <= project.seasonEnd, {
    path: ['seasonEnd'],
    error: 'seasonEnd is before seasonStart.',
    when: requireValidFields(['seasonStart', 'seasonEnd']),
  })
  .refine(
    (project) =>
      project.phases.reduce((sum, phase) => sum + phase.durationSeconds, 0) <= project.countMinutes * 60,
    {
      path: ['phases'],
      error: 'The phases are longer than countMinutes.',
      when: requireValidFields(['phases', 'countMinutes']),
    },
  )
  .transform((project) => ({ ...PROTOCOL_DEFAULTS[project.surveyType], ...project }));

/** The fields that the publisher adds to the protocol in `projects/{projectId}`. */
export const publicationSchema = z.object({
  formatVersion: z.int(),
  speciesCount: z.int().min(0).max(LIMITS.speciesPerProject),
  stationCount: z.int().min(0).max(LIMITS.stationsPerProject),
  routes: z.array(z.object({ id: idSchema, name: nameSchema })),
  publishing: z.boolean(),
});

export const speciesSchema = z.object({
  code: speciesCodeSchema,
  commonName: nameSchema,
  scientificName: z.string().trim().max(LIMITS.nameLength).default(''),
  sortOrder: z.int(),
  aliases: z.array(nameSchema).max(20).default([]),
  detectionFrequency: defaultToNull(createRangeSchema(0, 1, 'Enter a proportion of stops from 0 to 1.')),
  maxExpectedCount: defaultToNull(createIntegerSchema(0, 1000000)),
});

export const membershipSchema = z.object({
  userId: z.string(),
  projectId: idSchema,
  joinedAt: instantSchema,
  downloadedVersion: defaultToNull(z.int()),
  downloadState: z.enum(['none', 'downloading', 'ready', 'outdated', 'failed']),
});

/** `projects/{projectId}`. */
export const publishedProjectSchema = z.intersection(projectSchema, publicationSchema);
