import fc from 'fast-check';
import { getDestination } from '../../../models/geodesy.js';
import { formatInstant } from '../../../models/primitiveSchemas.js';
import { isOpen } from '../../../models/stopLifecycle.js';
import { isAwaitingUpload, isEditable } from '../../../models/uploadQueue.js';
import { UserFacingError } from '../../../models/UserFacingError.js';
import { SPECIES_LIST } from '../../support/builders.js';
import { isUploadRequest } from '../../support/createMemoryServer.js';
import { flushPromises } from '../../support/TestPhone.js';
import { USER_IDS } from './ExpectedState.js';

/** Resolves with `{isResolved, value}`, `{error}` for a refusal, or `{}` if the app was terminated or the request is stalled. */
async function runAction(action) {
  const outcome = {};
  action.then(
    (value) => Object.assign(outcome, { isResolved: true, value }),
    (error) => Object.assign(outcome, { error }),
  );
  await flushPromises();
  if (outcome.error && !(outcome.error instanceof UserFacingError)) throw outcome.error;
  return outcome;
}

const signIn = (phone, userId) => runAction(phone.stores.account.signIn({ email: `${userId}@example.org` }));
const getUserId = (phone) => phone.stores.account.getState().user?.id;
const pickItem = (items, index) => items[index % items.length];
const listSurveys = (phone, predicate) => Object.values(phone.surveys.getState().surveys).filter(predicate);

/** Relaunches and signs in until a session is open, as a user would. */
async function ensureSession(phone) {
  while (phone.run.isTerminated || !getUserId(phone)) {
    await (phone.run.isTerminated ? phone.launchApp() : signIn(phone, USER_IDS[0]));
  }
}

/** Returns the current stop of an editable survey, starting one if necessary, or undefined after a fault. */
async function getEditableStop(phone) {
  if (listSurveys(phone, isEditable).length === 0) {
    const { error } = await runAction(phone.startSurvey());
    if (error) await runAction(phone.stores.projects.joinProject(phone.server.listDocuments('projects')[0]));
  }
  const [survey] = listSurveys(phone, isEditable);
  return survey && !phone.run.isTerminated ? phone.getCurrentStop(survey.id) : undefined;
}

async function changeObservation(expected, phone, { observationId, changes, action }) {
  const { value: isAcknowledged, error } = await runAction(action);
  if (!error) expected.requestChange(getUserId(phone), observationId, changes);
  if (isAcknowledged) expected.acknowledgeChanges();
}

const withStop = (run) => async (expected, phone, parameter) => {
  const stop = await getEditableStop(phone);
  if (stop) await run({ expected, phone, stop, surveys: phone.surveys }, parameter);
};

/** `getEdit` returns the `changes` to expect and the `action` that makes them. */
const withObservation = (getEdit) =>
  withStop(async (context, parameter) => {
    const stop = pickItem(context.surveys.getStops(context.stop.surveyId), parameter);
    const observationId = pickItem(stop.observations, parameter)?.id;
    if (observationId) {
      await changeObservation(context.expected, context.phone, {
        observationId,
        ...getEdit({ ...context, stop, observationId }, parameter),
      });
    }
  });

const injectUploadFault = (fault) => (_expected, phone, parameter) => {
  let remainingCount = 1 + (parameter % 6);
  // An odd parameter extends the fault from uploads to every request.
  phone.server.getFault = (request) =>
    (parameter % 2 === 1 || isUploadRequest(request)) && remainingCount-- > 0 ? fault : null;
};

const injectWriteFaults = (getFaults) => (_expected, phone, parameter) =>
  phone.writeFaults.push(...Array(parameter % 4).fill(null), ...getFaults(Math.floor(parameter / 4)));

/** Each command is `[weight, run(expected, phone, parameter)]`, where `parameter` is an integer from 1 to 999. */
const COMMANDS = {
  addObservation: [
    8,
    withStop(({ expected, phone, stop, surveys }, parameter) => {
      const observationId = `observation-${expected.observations.size + 1}`;
      const species = pickItem(SPECIES_LIST, parameter);
      const changes = {
        stopId: stop.id,
        speciesCode: species.code,
        count: 1,
        detection: 'heard',
        createdAt: formatInstant(phone.clock.now()),
      };
      return changeObservation(expected, phone, {
        observationId,
        changes,
        action: surveys.addObservation(stop, { id: observationId, species }),
      });
    }),
  ],
  setObservationPosition: [
    2,
    withObservation(({ surveys, stop, observationId }, parameter) => {
      const changes = getDestination(stop, parameter % 200, parameter);
      return { changes, action: surveys.setObservationPosition(stop, observationId, changes) };
    }),
  ],
  updateObservation: [
    2,
    withObservation(({ surveys, stop, observationId }, count) => {
      const changes = { count, detection: 'seen' };
      return { changes, action: surveys.updateObservation(stop, observationId, changes) };
    }),
  ],
  undoObservation: [
    2,
    withStop(({ expected, phone, stop, surveys }) => {
      const observationId = isOpen(stop) && expected.getLastObservationId(stop.id);
      const action = surveys.undoObservation(stop);
      return observationId
        ? changeObservation(expected, phone, { observationId, changes: null, action })
        : runAction(action);
    }),
  ],
  pauseTimer: [
    1,
    withStop(({ stop, surveys }) =>
      runAction(stop.timer?.running ? surveys.pauseTimer(stop) : surveys.startTimer(stop)),
    ),
  ],
  startNextStop: [3, withStop(({ stop, surveys }) => runAction(surveys.startNextStop(stop)))],
  submitSurvey: [
    4,
    withStop(async ({ expected, stop, surveys }) => {
      if (!(await runAction(surveys.submitSurvey(stop.surveyId))).isResolved) return;
      expected.submittedSurveyIds.add(stop.surveyId);
      expected.acknowledgeChanges();
    }),
  ],
  revertToDraft: [
    3,
    async (expected, phone, parameter) => {
      const survey = pickItem(listSurveys(phone, isAwaitingUpload), parameter);
      const { error } = survey ? await runAction(phone.surveys.revertToDraft(survey.id)) : {};
      // A write that was reported as failed may have been stored.
      if (!error || error.code === 'storage') expected.submittedSurveyIds.delete(survey?.id);
    },
  ],
  toggleConnection: [2, (_expected, phone) => phone.setOnline(!phone.device.isOnline())],
  failRequests: [1, injectUploadFault('error')],
  rejectRequests: [1, injectUploadFault('reject')],
  dropResponses: [2, injectUploadFault('drop-response')],
  stallRequests: [2, injectUploadFault('stall')],
  timeOutStalledRequests: [
    2,
    (_expected, phone) => phone.server.stalledRequests.forEach((request) => request.timeOut()),
  ],
  deliverStalledRequest: [1, (_expected, phone) => phone.server.stalledRequests.shift()?.deliverRequest()],
  failStorageWrites: [
    2,
    injectWriteFaults((parameter) =>
      Array(1 + (parameter % 3)).fill(parameter % 2 ? 'fail' : 'fail-after-write'),
    ),
  ],
  failStorageReads: [1, (_expected, phone) => Object.assign(phone, { stopReadFailureCount: 2 })],
  terminateAtWrite: [2, injectWriteFaults(() => ['terminate'])],
  relaunchApp: [1, (_expected, phone) => phone.launchApp()],
  advanceClock: [
    2,
    (_expected, phone, parameter) => phone.advanceSeconds(pickItem([3, 31, 121, 3601], parameter)),
  ],
  jumpClock: [1, (_expected, phone, parameter) => phone.clock.jumpBy((parameter - 500) * 60000)],
  switchAccount: [
    2,
    async (_expected, phone, parameter) => {
      if (parameter % 3 === 0) await runAction(phone.stores.account.signOut());
      if (!phone.run.isTerminated) await signIn(phone, pickItem(USER_IDS, parameter));
    },
  ],
};

const createCommand = (name, run, parameter) => ({
  check: () => true,
  toString: () => `${name}(${parameter})`,
  async run(expected, phone) {
    const previousStore = phone.surveys;
    await run(expected, phone, parameter);
    await flushPromises();
    await ensureSession(phone);
    expected.checkDurableState(phone, phone.surveys !== previousStore);
    expected.checkVisibleState(phone);
  },
});

export const commandArbitraries = Object.entries(COMMANDS).flatMap(([name, [weight, run]]) =>
  Array(weight).fill(
    fc.integer({ min: 1, max: 999 }).map((parameter) => createCommand(name, run, parameter)),
  ),
);
