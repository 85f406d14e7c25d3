import { atlas } from './atlas/index.js';
import { other } from './other/index.js';
import { owlNocturnal } from './owl_nocturnal/index.js';
import { pointCount } from './point_count/index.js';

/** What a survey type can override, besides its required `label`, `icon` and `summary`. */
const DEFAULTS = {
  individualNoun: 'bird',
  /** The theme that applies while a survey of this type is set up or in progress. */
  themeId: null,
  /** Component below the count header, of constant height. Props: `{stopRef, protocol}`. */
  CountInstruction: null,
  /** Component of one row above the last entry. Props: `{stopRef, protocol}`. */
  CountToolbar: null,
  /** Chip in the last-entry bar. Props: `{stopRef, protocol, observation}`. */
  EntryShortcut: null,
  /** Returns a note on one result of `getSpeciesTotals` for the review screen. */
  describeSpeciesTotal: (_speciesTotal, _protocol) => null,
};

const SURVEY_TYPES = Object.fromEntries(
  [pointCount, owlNocturnal, atlas, other].map((type) => [type.id, { ...DEFAULTS, ...type }]),
);

export const getSurveyType = (protocol) => SURVEY_TYPES[protocol.surveyType];
