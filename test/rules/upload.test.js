import { LIMITS } from '../../models/limits.js';
import { buildProtocol } from '../support/builders.js';
import {
  createServerClient,
  createUserClient,
  expectAllowed,
  expectDenied,
  setUpRules,
} from './support/rulesEnvironment.js';
import { buildUploadWrites, changeWrite } from './support/writes.js';

setUpRules();

const SERVER_FIELDS = {
  externalStatus: 'failed',
  externalErrorCode: 'refused',
  externalErrorDetail: 'Unknown species',
  correctedAt: '2027-07-01T00:00:00.000Z',
};

let owner;
let writes;

beforeEach(() => {
  owner = createUserClient();
  const observations = [{ speciesCode: 'AMRO', distanceM: 80 }];
  writes = buildUploadWrites(owner.userId, { stops: [{ observations }, { skipReason: '' }, {}] });
});

test("a replay preserves the server's fields", async () => {
  const [survey] = writes;
  await owner.commitBatch(writes);
  await createServerClient().updateDocument(survey.path, SERVER_FIELDS);
  await expectAllowed(owner.commitBatch(writes));
  expect(await owner.getDocument(survey.path)).toEqual({ ...survey.data, ...SERVER_FIELDS });
});

test("the server's fields cannot be changed or removed", async () => {
  const [survey] = writes;
  await createServerClient().commitBatch([changeWrite(survey, SERVER_FIELDS)]);
  await expectDenied(owner.updateDocument(survey.path, { externalStatus: 'sent' }));
  await expectDenied(owner.setDocument(survey.path, survey.data));
});

test.each([
  ['submissionId', 0, { submissionId: 'submission-2' }],
  ['weather', 0, { weather: { wind: '3' } }],
  ['observations', 1, { observations: [] }],
])('a replay with different %s is denied', async (_fieldName, index, changes) => {
  await owner.commitBatch(writes);
  await expectDenied(owner.commitBatch(writes.with(index, changeWrite(writes[index], changes))));
});

test("a replay cannot revert the portal's correction", async () => {
  await owner.commitBatch(writes);
  await createServerClient().updateDocument(writes[1].path, { observations: [] });
  await expectDenied(owner.commitBatch(writes));
});

test('a stop cannot be created without its survey', () => expectDenied(owner.commitBatch(writes.slice(1))));

test('a stop cannot be added to an existing survey, even in a replay', async () => {
  await owner.commitBatch(writes.slice(0, -1));
  await expectDenied(owner.commitBatch(writes.slice(-1)));
  await expectDenied(owner.commitBatch(writes));
});

test('one invalid stop leaves no document of the batch', async () => {
  await expectDenied(owner.commitBatch(writes.with(3, changeWrite(writes[3], { lat: 91 }))));
  expect(await owner.getDocument(writes[0].path)).toBeUndefined();
  expect((await owner.listDocuments(`${writes[0].path}/stops`)).size).toBe(0);
});

test('a survey with every optional field at its limit can be uploaded and replayed', async () => {
  const buildText = (length) => '🦉'.repeat(length);
  const fieldIds = Array.from({ length: LIMITS.fieldCount }, (_item, index) => `état du ciel ${index}`);
  const fieldValues = Object.fromEntries(fieldIds.map((id) => [id, buildText(LIMITS.fieldValueLength)]));
  const [survey, stop] = buildUploadWrites(owner.userId, {
    protocol: buildProtocol({
      surveyType: 'atlas',
      weatherFields: fieldIds,
      fieldDefinitions: { [fieldIds[0]]: { type: 'choice', choices: ['clair', 2] }, [fieldIds[1]]: {} },
      phases: [{ id: 'silent', name: 'Silent listening', durationSeconds: 120 }],
    }),
    routeId: 'route-1',
    routeName: buildText(LIMITS.nameLength),
    comment: buildText(LIMITS.surveyCommentLength),
    weather: fieldValues,
    endWeather: fieldValues,
    effortType: 'traveling',
    travelDistanceM: LIMITS.travelDistanceM,
    stops: [
      { station: { name: buildText(LIMITS.nameLength) }, skipReason: buildText(LIMITS.fieldValueLength) },
    ],
  });
  const maximalWrites = [survey, changeWrite(stop, { stopFieldValues: fieldValues })];
  await expectAllowed(owner.commitBatch(maximalWrites));
  await expectAllowed(owner.commitBatch(maximalWrites));
});

test('a survey with 200 stops and 10,000 observations can be uploaded and replayed', async () => {
  const observations = Array(LIMITS.observationsPerSurvey / LIMITS.stopsPerSurvey).fill({
    speciesCode: 'AMRO',
  });
  const largeWrites = buildUploadWrites(owner.userId, {
    stops: Array(LIMITS.stopsPerSurvey).fill({ observations }),
  });
  expect(largeWrites[0].data.summary).toMatchObject({ stopCount: 200, observationCount: 10000 });
  await expectAllowed(owner.commitBatch(largeWrites));
  await expectAllowed(owner.commitBatch(largeWrites));
});
