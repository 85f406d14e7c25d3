import { getHighestEvidence } from '../../models/breedingCodes.js';
import { BreedingCodeShortcut } from './BreedingCodeShortcut.js';

export const atlas = {
  id: 'atlas',
  label: 'Breeding atlas',
  icon: 'egg-outline',
  summary: 'Record each species with the strongest evidence of breeding that you find.',
  EntryShortcut: BreedingCodeShortcut,
  describeSpeciesTotal({ observations }, protocol) {
    const evidence = getHighestEvidence(observations, protocol.breedingCodes);
    return evidence ? `${evidence.category} (${evidence.code}): ${evidence.meaning}` : 'No breeding evidence';
  },
};
