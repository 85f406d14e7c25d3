import { formatFieldValue, getFieldDefinition } from '../models/fieldDefinitions.js';

/** Names a station with its route, since many routes have a "Stop 1". Returns null without a station. */
export function getStationLabel({ routeName }, { stationName }) {
  if (!routeName || !stationName || stationName.includes(routeName)) return stationName;
  return `${routeName} - ${stationName}`;
}

/** Returns `[label, text]` for each recorded weather or stop field, such as `['Temperature', '-4 °C']`. */
export const describeFieldValues = (protocol, values) =>
  Object.entries(values).map(([fieldId, value]) => {
    const field = getFieldDefinition(protocol, fieldId);
    return [field.label, formatFieldValue(field, value)];
  });
