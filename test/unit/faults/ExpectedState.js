import assert from 'node:assert/strict';
import { createUploadPayload } from '../../../models/surveyDocuments.js';
import { isEditable } from '../../../models/uploadQueue.js';
import { storedStopSchema } from '../../../services/storage/stopRecord.js';

export const USER_IDS = ['user-a', 'user-b'];

const COMPARED_FIELDS = ['stopId', 'speciesCode', 'count', 'detection', 'lat', 'lng', 'createdAt'];

const serializeFields = (observation) =>
  observation ? JSON.stringify(COMPARED_FIELDS.map((name) => observation[name] ?? null)) : null;

function indexObservations(stops, location) {
  const observations = stops.flatMap((stop) => stop.observations);
  const observationsById = new Map(observations.map((observation) => [observation.id, observation]));
  assert.equal(observationsById.size, observations.length, `An observation id occurs twice ${location}`);
  return observationsById;
}

const readServerStops = (phone, userId) =>
  phone
    .listServerDocuments('surveys', userId)
    .flatMap(({ id }) => phone.listServerDocuments(`surveys/${id}/stops`, userId));

const readStoredRecords = (phone, userId, kind) =>
  [...phone.device.items]
    .filter(([key]) => key.startsWith(`v1/users/${userId}/${kind}/`))
    .map(([, value]) => JSON.parse(value));

/** A stored stop counts only if its header is stored too, since the app would not list it otherwise. */
function readStoredStops(phone, userId) {
  const surveyIds = new Set(readStoredRecords(phone, userId, 'surveys').map(({ id }) => id));
  return readStoredRecords(phone, userId, 'stops')
    .filter((stop) => surveyIds.has(stop.surveyId))
    .map((stop) => storedStopSchema.parse(stop));
}

/**
 * What the participant has been told. Each observation has a list of versions, where null means absent: the
 * first is the last acknowledged one, and the others were requested since.
 */
export class ExpectedState {
  observations = new Map();
  submittedSurveyIds = new Set();

  requestChange(userId, observationId, changes) {
    const entry = this.observations.get(observationId) ?? { userId, versions: [null] };
    entry.versions.push(changes && { ...entry.versions.at(-1), ...changes });
    this.observations.set(observationId, entry);
  }

  /** An acknowledgement covers every earlier change. */
  acknowledgeChanges() {
    for (const entry of this.observations.values()) entry.versions = entry.versions.slice(-1);
  }

  getLastObservationId(stopId) {
    return [...this.observations].findLast(([, { versions }]) => versions.at(-1)?.stopId === stopId)?.[0];
  }

  /** Checks the device's storage and the server. With `hasLostMemory`, what is stored becomes what is expected. */
  checkDurableState(phone, hasLostMemory) {
    for (const userId of USER_IDS) {
      const onDevice = indexObservations(readStoredStops(phone, userId), 'on the device');
      const onServer = indexObservations(readServerStops(phone, userId), 'on the server');
      for (const id of [...onDevice.keys(), ...onServer.keys()]) {
        assert.equal(
          this.observations.get(id)?.userId,
          userId,
          `Observation ${id} is stored for the wrong user`,
        );
      }
      for (const [id, entry] of [...this.observations].filter(
        ([, candidate]) => candidate.userId === userId,
      )) {
        const copies = [onDevice.get(id), onServer.get(id)].filter(Boolean);
        for (const copy of copies.length > 0 ? copies : [null]) {
          const isExpected = entry.versions.map(serializeFields).includes(serializeFields(copy));
          assert.ok(
            isExpected,
            `Observation ${id} is ${serializeFields(copy)}; expected one of ${entry.versions.map(serializeFields)}`,
          );
        }
        if (hasLostMemory) entry.versions = [copies[0] ?? null];
      }
    }
  }

  /** Checks what the signed-in user sees. */
  checkVisibleState(phone) {
    const userId = phone.stores.account.getState().user.id;
    const { surveys, stopsBySurveyId } = phone.surveys.getState();
    for (const [id, observation] of indexObservations(Object.values(stopsBySurveyId).flat(), 'on screen')) {
      const entry = this.observations.get(id);
      assert.equal(entry.userId, userId, `Observation ${id} is visible to another user`);
      assert.equal(serializeFields(observation), serializeFields(entry.versions.at(-1)));
    }
    for (const survey of Object.values(surveys)) {
      assert.equal(survey.userId, userId, `Survey ${survey.id} is visible to another user`);
      const document = phone.server.documents.get(`users/${userId}/surveys/${survey.id}`);
      assert.ok(
        document || survey.status !== 'synced',
        `Survey ${survey.id} is synced but not on the server`,
      );
      assert.ok(
        !document || !isEditable(survey),
        `Survey ${survey.id} is editable although the server holds it`,
      );
      if (document && stopsBySurveyId[survey.id]) {
        assert.deepEqual(
          document,
          JSON.parse(JSON.stringify(createUploadPayload(survey, stopsBySurveyId[survey.id]).survey)),
        );
      }
    }
  }
}
