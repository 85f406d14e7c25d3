// Schemas that turn typed text into validated values, with messages in the participant's words.
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { createFieldValuesSchema, getWeatherFields } from './fieldDefinitions.js';
import { parseDecimal } from './parseDecimal.js';
import { latitudeSchema, localDateSchema, longitudeSchema, nameSchema } from './primitiveSchemas.js';
import { observationSchema, surveyContentSchema } from './surveySchema.js';

export const MIN_PASSWORD_LENGTH = 8;

export const createNumberInputSchema = (numberSchema) =>
  z.string().transform(parseDecimal).pipe(numberSchema);

const padNumber = (value) => String(value).padStart(2, '0');

const emailSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, '').toLowerCase())
  .pipe(z.string().min(1, 'Enter your email address.'))
  .pipe(z.email('Enter an email address such as name@example.org.'));

const passwordSchema = z.string().min(1, 'Enter your password.');

export const passwordFormSchema = z.object({ password: passwordSchema });
export const passwordResetFormSchema = z.object({ email: emailSchema });
export const signInFormSchema = z.object({ email: emailSchema, password: passwordSchema });
export const createAccountFormSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const coordinatesFormSchema = z
  .object({
    lat: createNumberInputSchema(latitudeSchema),
    lng: createNumberInputSchema(longitudeSchema),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, {
    path: ['lat'],
    error: '0, 0 is in the ocean. Enter the real coordinates.',
  });

export const stationFormSchema = coordinatesFormSchema.safeExtend({ name: nameSchema });

/** Accepts year, month and day with any separator, or a month's name. 03/06/2027 is ambiguous. */
function normalizeDate(text) {
  const namedDate = ['d MMMM yyyy', 'MMMM d, yyyy']
    .map((pattern) => parse(text, pattern, 0))
    .find((date) => date.getFullYear() >= 1000);
  if (namedDate) return format(namedDate, 'yyyy-MM-dd');
  const match = /^(\d{4})[-/. ](\d{1,2})[-/. ](\d{1,2})$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  return match ? match.slice(1).map(padNumber).join('-') : text;
}

/** Accepts 6:05, 06.05, 6h05, 0605 and 6:05 pm. */
function normalizeTime(text) {
  const [, hours, minutes, period] =
    /^(\d{1,2})[:.h ]?(\d\d)\s*(?:([ap])\.?m\.?)?$/.exec(text.toLowerCase()) ?? [];
  if (!hours || (period && hours > 12)) return text;
  return `${padNumber(period ? (hours % 12) + (period === 'p' ? 12 : 0) : hours)}:${minutes}`;
}

/** Returns the device's local `date` and `startTime` at `now`. */
export const getLocalStart = (now) => ({ date: format(now, 'yyyy-MM-dd'), startTime: format(now, 'HH:mm') });

export const dateInputSchema = z.string().trim().transform(normalizeDate).pipe(localDateSchema);

export const startFormSchema = z.object({
  date: dateInputSchema,
  startTime: z
    .string()
    .trim()
    .transform(normalizeTime)
    .pipe(z.iso.time({ precision: -1, error: 'Use a time such as 06:30.' })),
  observers: createNumberInputSchema(surveyContentSchema.shape.observers),
});

export const createSetupFormSchema = (protocol) =>
  startFormSchema.extend({ weather: createFieldValuesSchema(getWeatherFields(protocol)) });

export const observationFormSchema = observationSchema
  .pick({
    detection: true,
    distanceBand: true,
    breedingCode: true,
    sex: true,
    age: true,
    repeatPhaseIds: true,
    comment: true,
  })
  .extend({ count: createNumberInputSchema(observationSchema.shape.count) });

export const effortFormSchema = z.discriminatedUnion('effortType', [
  z.object({
    effortType: z.enum(['stationary', 'incidental']),
    travelDistanceM: z.any().transform(() => null),
  }),
  z.object({
    effortType: z.literal('traveling'),
    // Typed in kilometres.
    travelDistanceM: z
      .string()
      .transform((text) => Math.round(parseDecimal(text) * 1000))
      .pipe(surveyContentSchema.shape.travelDistanceM),
  }),
]);
