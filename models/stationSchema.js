import { z } from 'zod';
import {
  defaultToNull,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from './primitiveSchemas.js';

/** A document of `projects/{projectId}/stations`. */
export const templateStationSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  routeId: idSchema,
  name: nameSchema,
  order: z.int(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  active: z.boolean().default(true),
});

/**
 * A document of `users/{uid}/stations`. It overrides the template with the same id when `edited` is true;
 * otherwise it only carries `usedInSubmitted`, and `order` if `reorderedAt` is set. `deleted` marks a tombstone.
 */
export const userStationSchema = templateStationSchema.extend({
  userId: z.string(),
  usedInSubmitted: z.boolean().default(false),
  edited: z.boolean().default(false),
  deleted: z.boolean().default(false),
  reorderedAt: defaultToNull(instantSchema),
  updatedAt: instantSchema,
});

/** A document of `users/{uid}/routes`: a participant's own route, or a renamed template route. */
export const userRouteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  userId: z.string(),
  name: nameSchema,
  updatedAt: instantSchema,
});

/** Returns the document id of a user station or route. `idSchema` excludes the separator. */
export const getProjectScopedId = ({ projectId, id }) => `${projectId}:${id}`;
