import fc from 'fast-check';
import { isAwaitingUpload } from '../../../models/uploadQueue.js';
import { createJoinedPhone, flushPromises } from '../../support/TestPhone.js';
import { commandArbitraries } from './commands.js';
import { ExpectedState, USER_IDS } from './ExpectedState.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 200);
const MAX_COMMAND_COUNT = 80;
const TIMEOUT_MS = 60000 + RUN_COUNT * 1000;

/** Ends every fault, restarts the app and presses Retry for each user. Returns the ids of the synced surveys. */
async function recoverFromFaults(expected, phone) {
  phone.writeFaults = [];
  phone.server.getFault = () => null;
  await Promise.all(phone.server.stalledRequests.map((request) => request.deliverRequest()));
  await phone.setOnline(true);
  await phone.launchApp();
  const syncedIds = [];
  for (const userId of USER_IDS) {
    await phone.signIn(userId);
    for (const { id } of (await phone.surveys.listSurveys()).filter(isAwaitingUpload)) {
      await phone.surveys.retryUpload(id);
    }
    await flushPromises();
    expected.checkDurableState(phone, true);
    expected.checkVisibleState(phone);
    syncedIds.push(
      ...(await phone.surveys.listSurveys()).flatMap(({ id, status }) => (status === 'synced' ? id : [])),
    );
  }
  return syncedIds;
}

test(
  `no observation is lost, duplicated, altered or exposed in ${RUN_COUNT} fault sequences (seed ${SEED})`,
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.commands(commandArbitraries, { maxCommands: MAX_COMMAND_COUNT, size: 'max' }),
        async (commands) => {
          const [expected, phone] = [new ExpectedState(), await createJoinedPhone({ stationCount: 6 })];
          await fc.asyncModelRun(() => ({ model: expected, real: phone }), commands);
          expect(await recoverFromFaults(expected, phone)).toEqual(
            expect.arrayContaining([...expected.submittedSurveyIds]),
          );
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true },
    ),
  TIMEOUT_MS,
);
