// The stored form of a stop omits what the schema restores, which halves the bytes that a tap writes.
import { z } from 'zod';
import { localStopSchema } from '../../models/surveySchema.js';

const isDefaultValue = (value) => value === null || value === false || value.length === 0;

const omitDefaultValues = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => !isDefaultValue(value)));

export const encodeStop = (stop) => ({
  ...stop,
  species: stop.species.map(omitDefaultValues),
  observations: stop.observations.map((observation) => omitDefaultValues({ ...observation, stopId: null })),
});

export const storedStopSchema = z.preprocess(
  (record) => ({
    ...record,
    observations: record.observations.map((observation) => ({ ...observation, stopId: record.id })),
  }),
  localStopSchema,
);
