import { z } from 'zod';
import { defaultToNull, instantSchema } from './primitiveSchemas.js';

/** `users/{uid}`. Only the server writes the `external*` fields. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  createdAt: instantSchema,
  autoSyncExternal: z.boolean().default(true),
  externalLinked: z.boolean().default(false),
  externalUsername: defaultToNull(z.string()),
  externalRelinkRequired: z.boolean().default(false),
});
