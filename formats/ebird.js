// eBird Record Format (Extended): 19 columns, no header, one row per species of a checklist.
import { getHighestEvidence } from '../models/breedingCodes.js';
import { hasPosition } from '../models/geodesy.js';
import { countIndividuals, getSpeciesTotals, isCounted } from '../models/surveyTotals.js';
import { serializeRows } from './csvWriter.js';
import { describeFieldValues, getStationLabel } from './stopDescriptions.js';

const PROTOCOL_NAMES = { stationary: 'Stationary', traveling: 'Traveling', incidental: 'Incidental' };
const METRES_PER_MILE = 1609.344;
/** eBird allows 128 characters; the rest is for an occurrence suffix and a formula escape. */
const MAX_LOCATION_LENGTH = 120;
const MAX_COMMENT_LENGTH = 7999;

/** The importer accepts no quotation marks or line breaks, so no value may need quoting. */
const sanitizeText = (text) => text.replace(/"/g, '').replace(/,/g, ';').replace(/\s+/g, ' ').trim();

const formatComment = (parts) =>
  [...sanitizeText(parts.filter(Boolean).join(' | '))].slice(0, MAX_COMMENT_LENGTH).join('');

/** Truncates at the start, because the end of the name identifies the stop. */
function getLocationName(survey, stop) {
  const position = hasPosition(stop) ? `${stop.lat.toFixed(5)} ${stop.lng.toFixed(5)}` : `stop ${stop.order}`;
  const name = getStationLabel(survey, stop) ?? `${survey.protocol.name} ${position}`;
  return [...sanitizeText(name)].slice(-MAX_LOCATION_LENGTH).join('').trim();
}

/** eBird merges rows with the same location, date and time, so a repeated combination gets a suffix. */
function reserveLocationName(name, stop, usedKeys) {
  for (let occurrence = 1; ; occurrence += 1) {
    const candidate = occurrence === 1 ? name : `${name} (${occurrence})`;
    const key = `${stop.localDate} ${stop.localTime} ${candidate.toLowerCase()}`;
    if (!usedKeys.has(key)) {
      usedKeys.add(key);
      return candidate;
    }
  }
}

/** The distance covers the whole survey, so it describes a stop only if no other was counted. */
function getDistanceMiles({ effortType, travelDistanceM }, countedStopCount) {
  if (effortType !== 'traveling' || travelDistanceM === null || countedStopCount > 1) return null;
  return Number((travelDistanceM / METRES_PER_MILE).toFixed(3));
}

function getSpeciesCells({ species, individualCount, observations }, protocol) {
  // Hybrids, pairs and "sp." entries are not binomials; eBird matches them by common name.
  const [, genus = '', epithet = ''] = /^([A-Z][a-z]+) ([a-z]{3,})$/.exec(species.scientificName) ?? [];
  const evidence = getHighestEvidence(observations, protocol.breedingCodes);
  const flyoverCount = countIndividuals(observations.filter(({ detection }) => detection === 'flyover'));
  const comment = formatComment([
    ...new Set(observations.map((observation) => observation.comment)),
    flyoverCount > 0 && `${flyoverCount} flying over`,
    // The meaning replaces the code, because eBird assigns other meanings to some of the same letters.
    evidence && `Breeding evidence: ${evidence.meaning}`,
  ]);
  return [sanitizeText(species.commonName), genus, epithet, individualCount, comment];
}

function getChecklistCells({ survey, stop, locationName, distanceMiles }) {
  const [year, month, day] = stop.localDate.split('-');
  const fieldTexts = [survey.weather, stop.stopFieldValues]
    .flatMap((values) => describeFieldValues(survey.protocol, values))
    .map((entry) => entry.join(': '));
  const [stateCode, countryCode, areaAcres] = [null, null, null];
  return [
    locationName,
    stop.lat,
    stop.lng,
    `${month}/${day}/${year}`,
    stop.localTime,
    stateCode,
    countryCode,
    PROTOCOL_NAMES[survey.effortType],
    survey.observers,
    Math.max(1, Math.round(stop.effortSeconds / 60)),
    survey.completeChecklist && stop.endedAt !== null ? 'Y' : 'N',
    distanceMiles,
    areaAcres,
    formatComment([survey.comment, `${survey.protocol.name} stop ${stop.order}`, ...fieldTexts]),
  ];
}

/** A stop with nothing detected yields no row; the format cannot express an empty checklist. */
export function serializeEbird(checklists) {
  const usedKeys = new Set();
  const rows = checklists.flatMap(({ survey, stops }) => {
    const countedStops = stops.filter(isCounted);
    const distanceMiles = getDistanceMiles(survey, countedStops.length);
    return countedStops.flatMap((stop) => {
      const locationName = reserveLocationName(getLocationName(survey, stop), stop, usedKeys);
      const checklistCells = getChecklistCells({ survey, stop, locationName, distanceMiles });
      return getSpeciesTotals([stop]).map((total) => [
        ...getSpeciesCells(total, survey.protocol),
        ...checklistCells,
      ]);
    });
  });
  return serializeRows(rows);
}
