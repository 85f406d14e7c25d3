import { speciesSchema } from '../../../../models/projectSchema.js';
import { readProjectDirectory } from '../../../../portal/projectDirectory.js';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

/** Builds a species list in taxonomic order. An entry is a code or the fields of a species. */
export const buildSpeciesList = (entries) =>
  [...entries].map((entry, sortOrder) =>
    speciesSchema.parse({ sortOrder, ...(entry.code ? entry : { code: entry, commonName: entry }) }),
  );

export const getCodes = (speciesList) => speciesList.map((species) => species.code);

export const readDemoProject = (projectId) => readProjectDirectory(`dev/projects/${projectId}`);
