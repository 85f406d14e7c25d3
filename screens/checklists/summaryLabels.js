import { formatFieldValue } from '../../models/fieldDefinitions.js';
import { formatQuantity } from '../../models/labels.js';
import { getSurveyType } from '../../surveyTypes/registry.js';

export function formatStopCounts({ stopCount, skippedStopCount }) {
  const countedStops = formatQuantity(stopCount - skippedStopCount, 'stop');
  return skippedStopCount > 0 ? `${countedStops} counted, ${skippedStopCount} skipped` : countedStops;
}

export const formatTotals = ({ individualCount, speciesCount }, protocol) =>
  `${formatQuantity(individualCount, getSurveyType(protocol).individualNoun)}, ${formatQuantity(speciesCount, 'species', 'species')}`;

export const formatFieldValues = (fields, values) =>
  fields
    .filter((field) => values[field.id] !== undefined)
    .map((field) => `${field.label}: ${formatFieldValue(field, values[field.id])}`)
    .join('\n');
