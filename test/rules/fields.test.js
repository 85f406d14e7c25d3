import { LIMITS } from '../../models/limits.js';
import { nameSchema } from '../../models/primitiveSchemas.js';
import { membershipSchema } from '../../models/projectSchema.js';
import { EFFORT_TYPES, serverSurveyFieldsSchema } from '../../models/surveySchema.js';
import {
  createUserClient,
  expectAllowed,
  expectDenied,
  getOutcome,
  setUpRules,
} from './support/rulesEnvironment.js';
import { BATCH_BUILDERS } from './support/writes.js';

setUpRules();

/** Creates a new user's document with `fieldName` set to `value`, or omitted if `value` is undefined. */
function createDocument(documentType, fieldName, value) {
  const owner = createUserClient();
  const writes = BATCH_BUILDERS[documentType](owner.userId);
  if (value === undefined) delete writes[0].data[fieldName];
  else writes[0].data[fieldName] = value;
  // A survey is written without its stop, whose own rule could otherwise cause the denial.
  return owner.commitBatch(documentType === 'survey' ? writes.slice(0, 1) : writes);
}

async function getAcceptingFields(documentType, fieldNames, value) {
  const outcomes = await Promise.all(
    fieldNames.map((fieldName) => getOutcome(createDocument(documentType, fieldName, value))),
  );
  return fieldNames.filter((_fieldName, index) => outcomes[index] === 'allowed');
}

describe.each(Object.keys(BATCH_BUILDERS))('a %s', (documentType) => {
  const fieldNames = Object.keys(BATCH_BUILDERS[documentType]('user-1')[0].data);

  test('requires each of its fields', async () => {
    expect(await getAcceptingFields(documentType, fieldNames, undefined)).toEqual([]);
  });

  test('checks the type of each field', async () => {
    expect(await getAcceptingFields(documentType, fieldNames, new Date())).toEqual([]);
  });

  test('accepts no unknown or server-only field', async () => {
    const forbiddenNames = [
      'role',
      'plan',
      'externalLinked',
      'externalUsername',
      'externalRelinkRequired',
      ...Object.keys(serverSurveyFieldsSchema.shape),
    ];
    expect(await getAcceptingFields(documentType, forbiddenNames, true)).toEqual([]);
  });
});

test.each([
  ['profile', 'formatVersion', 2],
  ['profile', 'id', 'other-user'],
  ...['membership', 'route', 'station', 'survey', 'stop'].flatMap((documentType) => [
    [documentType, 'userId', 'other-user'],
    [documentType, 'projectId', 'other-project'],
  ]),
  ...['route', 'station', 'survey', 'stop'].map((documentType) => [documentType, 'id', 'other-id']),
  ['membership', 'downloadState', 'unknown'],
  ['route', 'name', ''],
  ['station', 'lat', 90.1],
  ['station', 'lng', NaN],
  ['station', 'order', 1.5],
  ['station', 'reorderedAt', 'yesterday'],
  ['station', 'routeId', 'a/b'],
  ['station', 'usedInSubmitted', 'yes'],
  ['survey', 'status', 'draft'],
  ['survey', 'date', '2027-13-01'],
  ['survey', 'startTime', '24:00'],
  ['survey', 'observers', 0],
  ['survey', 'submissionId', null],
  ['survey', 'updatedAt', '2027-06-01'],
  ['survey', 'weather', { wind: { nested: 'value' } }],
  ['stop', 'surveyId', 'other-survey'],
  ['stop', 'surveyDate', '2027-06-02'],
  ['stop', 'order', 2],
  ['stop', 'lat', null],
  ['stop', 'effortSeconds', -1],
])('a %s whose %s is %p is denied', (documentType, fieldName, value) =>
  expectDenied(createDocument(documentType, fieldName, value)),
);

test.each([
  ['profile', 'displayName', ''],
  ...membershipSchema.shape.downloadState.options.map((state) => ['membership', 'downloadState', state]),
  ['station', 'lat', -90],
  ['station', 'lng', 180],
  ['station', 'order', -1],
  ['station', 'updatedAt', '2027-06-01T10:00:00Z'],
  ...EFFORT_TYPES.map((effortType) => ['survey', 'effortType', effortType]),
  ['survey', 'allSpeciesReported', null],
  ['survey', 'weather', { 'état du ciel': '' }],
  ...['gps', 'station', 'map'].map((source) => ['stop', 'positionSource', source]),
  ['stop', 'accuracyM', 4.5],
  ['stop', 'stationId', null],
  ['stop', 'stationName', null],
])('a %s whose %s is %p is allowed', (documentType, fieldName, value) =>
  expectAllowed(createDocument(documentType, fieldName, value)),
);

describe.each([
  ['profile', 'displayName', LIMITS.nameLength],
  ['route', 'name', LIMITS.nameLength],
  ['station', 'name', LIMITS.nameLength],
  ['survey', 'routeName', LIMITS.nameLength],
  ['survey', 'comment', LIMITS.surveyCommentLength],
  ['stop', 'stationName', LIMITS.nameLength],
  ['stop', 'skipReason', LIMITS.fieldValueLength],
])('%s.%s', (documentType, fieldName, limit) => {
  test.each(['a', '鳥', '🐦', '\n'])(`holds up to ${limit} of %j`, async (character) => {
    await expectAllowed(createDocument(documentType, fieldName, character.repeat(limit)));
    await expectDenied(createDocument(documentType, fieldName, character.repeat(limit + 1)));
  });
});

test("the app's schemas count code points, as the rules do", () => {
  expect(nameSchema.safeParse('🐦'.repeat(LIMITS.nameLength)).success).toBe(true);
  expect(nameSchema.safeParse('🐦'.repeat(LIMITS.nameLength + 1)).success).toBe(false);
});

const buildFieldValues = (length) =>
  Object.fromEntries(Array.from({ length }, (_item, index) => [`field${index}`, '1']));
const buildLongFieldValue = (length) => ({ notes: '🐦'.repeat(length) });
const buildSummary = (counts) => ({ ...BATCH_BUILDERS.survey('user-1')[0].data.summary, ...counts });

test.each([
  ['survey', 'observers', 'observers', Number],
  ['survey', 'travelDistanceM', 'travelDistanceM', Number],
  ['survey', 'summary', 'stopsPerSurvey', (stopCount) => buildSummary({ stopCount })],
  ['survey', 'summary', 'observationsPerSurvey', (observationCount) => buildSummary({ observationCount })],
  ['survey', 'summary', 'individualsPerObservation', (individualCount) => buildSummary({ individualCount })],
  ['survey', 'weather', 'fieldCount', buildFieldValues],
  ['survey', 'endWeather', 'fieldValueLength', buildLongFieldValue],
  ['stop', 'stopFieldValues', 'fieldCount', buildFieldValues],
  ['stop', 'stopFieldValues', 'fieldValueLength', buildLongFieldValue],
  ['stop', 'observations', 'observationsPerStop', (length) => Array(length).fill({})],
])('%s.%s is bounded by LIMITS.%s', async (documentType, fieldName, limitName, buildValue) => {
  await expectAllowed(createDocument(documentType, fieldName, buildValue(LIMITS[limitName])));
  await expectDenied(createDocument(documentType, fieldName, buildValue(LIMITS[limitName] + 1)));
});
