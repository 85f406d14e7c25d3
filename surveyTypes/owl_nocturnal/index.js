import { HeardAgainRow } from './HeardAgainRow.js';
import { PhaseInstruction } from './PhaseInstruction.js';

export const owlNocturnal = {
  id: 'owl_nocturnal',
  label: 'Owl survey',
  icon: 'moon-outline',
  summary: 'At each stop, follow the listening and playback periods and record each owl once.',
  themeId: 'night',
  CountInstruction: PhaseInstruction,
  CountToolbar: HeardAgainRow,
};
