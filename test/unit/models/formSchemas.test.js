import { createFieldValuesSchema, getFieldDefinition } from '../../../models/fieldDefinitions.js';
import {
  effortFormSchema,
  signInFormSchema,
  startFormSchema,
  stationFormSchema,
} from '../../../models/formSchemas.js';
import { buildProtocol } from '../../support/builders.js';

const parseStart = (values) =>
  startFormSchema.safeParse({ date: '2027-06-01', startTime: '06:00', observers: '1', ...values });

test.each([
  ['date', '2027/6/3', '2027-06-03'],
  ['date', ' 20270603 ', '2027-06-03'],
  ['date', '3 jun 2027', '2027-06-03'],
  ['date', 'June 3, 2027', '2027-06-03'],
  ['startTime', '605', '06:05'],
  ['startTime', '12:10 AM', '00:10'],
  ['startTime', '11.40 p.m.', '23:40'],
  ['observers', ' 3 ', 3],
])('%s accepts "%s"', (name, text, expected) => {
  expect(parseStart({ [name]: text }).data[name]).toBe(expected);
});

test.each([
  ['date', '03/06/2027'],
  ['date', '2027-02-30'],
  ['startTime', '24:00'],
  ['startTime', '13:00 pm'],
  ['observers', '0'],
  ['observers', '1,5'],
  ['observers', ''],
])('%s refuses "%s"', (name, text) => {
  expect(parseStart({ [name]: text }).error.issues[0].path).toEqual([name]);
});

test('an email loses capitals and spaces, and a password keeps both', () => {
  expect(signInFormSchema.parse({ email: ' Name @Example.ORG ', password: ' A b ' })).toEqual({
    email: 'name@example.org',
    password: ' A b ',
  });
});

test('coordinates accept a decimal comma and refuse 0,0 and values out of range', () => {
  expect(stationFormSchema.parse({ name: '007', lat: '45,5', lng: '−76,25' })).toEqual({
    name: '007',
    lat: 45.5,
    lng: -76.25,
  });
  expect(stationFormSchema.safeParse({ name: 'A', lat: '0', lng: '0' }).success).toBe(false);
  expect(stationFormSchema.safeParse({ name: 'A', lat: '91', lng: '' }).error.issues).toHaveLength(2);
});

test('only a travelling count has a distance, and it needs one', () => {
  expect(
    effortFormSchema.parse({ effortType: 'stationary', travelDistanceM: '2' }).travelDistanceM,
  ).toBeNull();
  expect(effortFormSchema.parse({ effortType: 'traveling', travelDistanceM: '0,75' }).travelDistanceM).toBe(
    750,
  );
  expect(effortFormSchema.safeParse({ effortType: 'traveling', travelDistanceM: '' }).success).toBe(false);
});

test('a field without a definition is text, and another unit replaces the built-in range', () => {
  const protocol = buildProtocol({ fieldDefinitions: { temperature: { unit: '°F' } } });
  expect(getFieldDefinition(protocol, 'moonPhase')).toMatchObject({ type: 'text', label: 'Moon phase' });
  const parseTemperature = (source) =>
    createFieldValuesSchema([getFieldDefinition(source, 'temperature')]).safeParse({ temperature: '75' });
  expect(parseTemperature(protocol).data).toEqual({ temperature: '75' });
  expect(parseTemperature(buildProtocol()).success).toBe(false);
});
