import { z } from 'zod';
import { parseDecimal } from './parseDecimal.js';
import { fieldValueSchema } from './surveySchema.js';

const createChoices = (labelsByValue) =>
  Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));

const BUILT_IN_FIELDS = {
  temperature: { label: 'Temperature', type: 'number', unit: '°C', min: -60, max: 60 },
  wind: {
    label: 'Wind (Beaufort)',
    choices: createChoices({
      0: '0 · Calm, under 2 km/h',
      1: '1 · Smoke drifts, 2–5 km/h',
      2: '2 · Leaves rustle, 6–12 km/h',
      3: '3 · Twigs move, 13–19 km/h',
      4: '4 · Branches move, 20–29 km/h',
      5: '5 · Small trees sway, 30–39 km/h',
      6: '6 · Large branches sway, 40–50 km/h',
    }),
  },
  sky: {
    label: 'Sky',
    choices: createChoices({
      clear: 'Clear',
      partly_cloudy: 'Partly cloudy',
      overcast: 'Overcast',
      fog: 'Fog or smoke',
      drizzle: 'Drizzle',
      snow: 'Snow',
      showers: 'Showers',
    }),
  },
  precipitation: {
    label: 'Precipitation',
    choices: createChoices({
      none: 'None',
      mist: 'Mist',
      drizzle: 'Drizzle',
      light_rain: 'Light rain',
      heavy_rain: 'Heavy rain',
      snow: 'Snow',
    }),
  },
  noise: {
    label: 'Noise',
    choices: createChoices({
      none: 'None',
      moderate: 'Moderate, distant calls missed',
      high: 'High, only nearby calls heard',
      excessive: 'Excessive, only the loudest heard',
    }),
  },
};

/** Returns `{id, label, type, choices?, unit?, min?, max?}`: the project's definition over the built-in one. */
export function getFieldDefinition(protocol, fieldId) {
  const custom = protocol.fieldDefinitions[fieldId] ?? {};
  const { min, max, ...builtIn } = BUILT_IN_FIELDS[fieldId] ?? {};
  // The built-in range is in the built-in unit.
  const range = custom.unit && custom.unit !== builtIn.unit ? {} : { min, max };
  const field = { ...builtIn, ...range, ...custom };
  const words = fieldId.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[_-]/g, ' ');
  const inferredType = field.choices ? 'choice' : (builtIn.type ?? (field.unit ? 'number' : 'text'));
  return {
    label: words[0].toUpperCase() + words.slice(1).toLowerCase(),
    ...field,
    id: fieldId,
    type: custom.type ?? inferredType,
  };
}

export const getWeatherFields = (protocol) =>
  protocol.weatherFields.map((id) => getFieldDefinition(protocol, id));

export const getStopFields = (protocol) => protocol.stopFields.map((id) => getFieldDefinition(protocol, id));

const INITIAL_VALUES = { counter: '0', checkbox: 'false' };

/** An untouched counter or checkbox is a recorded zero or "no"; every other type starts as not recorded. */
export const getInitialFieldValues = (fields) =>
  omitEmptyValues(Object.fromEntries(fields.map((field) => [field.id, INITIAL_VALUES[field.type] ?? ''])));

const omitEmptyValues = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== ''));

function createValueSchema({ type, choices, min = -Infinity, max = Infinity }) {
  const restrictText = (isValid, message) =>
    fieldValueSchema.trim().refine((text) => text === '' || isValid(text), message);
  switch (type) {
    case 'number': {
      const bounds = [min > -Infinity && ` from ${min}`, max < Infinity && ` up to ${max}`].filter(Boolean);
      const isInRange = (text) => parseDecimal(text) >= min && parseDecimal(text) <= max;
      return restrictText(isInRange, `Enter a number${bounds.join('')}.`).transform(
        (text) => text && String(parseDecimal(text)),
      );
    }
    case 'counter':
      return restrictText((text) => /^\d{1,4}$/.test(text), 'Enter a whole number from 0 to 9999.');
    case 'checkbox':
      return restrictText((text) => text === 'true' || text === 'false', 'Choose yes or no.');
    case 'choice':
      return restrictText((text) => choices.some((choice) => choice.value === text), 'Choose from the list.');
    default:
      return fieldValueSchema.trim();
  }
}

/** Validates typed values of `fields` and returns them as a string map without the empty ones. */
export const createFieldValuesSchema = (fields) =>
  z
    .object(Object.fromEntries(fields.map((field) => [field.id, createValueSchema(field).default('')])))
    .transform(omitEmptyValues);

export function formatFieldValue(field, value) {
  if (field.type === 'checkbox') return value === 'true' ? 'Yes' : 'No';
  if (field.type === 'choice') return field.choices.find((choice) => choice.value === value)?.label ?? value;
  return field.unit ? `${value} ${field.unit}` : value;
}
