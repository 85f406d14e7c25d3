import { createHash } from 'node:crypto';
import { z } from 'zod';
import { ProviderError } from './ProviderError.js';

/** firestore.rules cannot check list items, so they are validated here. */
const stopListsSchema = z.object({
  species: z.array(z.object({ code: z.string(), commonName: z.string(), scientificName: z.string() })),
  observations: z.array(z.object({ speciesCode: z.string(), count: z.int().min(1) })),
});

function getSpeciesTotals({ species, observations }) {
  const countsByCode = new Map();
  for (const { speciesCode, count } of observations) {
    countsByCode.set(speciesCode, (countsByCode.get(speciesCode) ?? 0) + count);
  }
  return [...countsByCode].map(([code, count]) => {
    const { commonName = code, scientificName = '' } = species.find((entry) => entry.code === code) ?? {};
    return { code, commonName, scientificName, count };
  });
}

/** Builds the argument of `provider.postChecklist`. It has no observations, and so no position of a bird. */
export function createStopChecklist(survey, { species, observations, ...stop }) {
  const { data: lists, error } = stopListsSchema.safeParse({ species, observations });
  if (error) {
    throw new ProviderError('refused', `Stop ${stop.id} has an invalid ${error.issues[0].path.join('.')}`);
  }
  return {
    idempotencyKey: createHash('sha256').update(`${survey.userId}/${survey.id}/${stop.id}`).digest('hex'),
    survey,
    stop,
    speciesTotals: getSpeciesTotals(lists),
  };
}
