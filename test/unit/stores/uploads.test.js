import { isUploadRequest } from '../../support/createMemoryServer.js';
import { createJoinedPhone, flushPromises, PROJECT_ID, publishTestProject } from '../../support/TestPhone.js';

let phone;
beforeEach(async () => {
  phone = await createJoinedPhone();
});

const countAttempts = () => phone.server.requests.filter(isUploadRequest).length;
const getStatus = (surveyId) => phone.surveys.getSurvey(surveyId).status;
const updateServerSurvey = (surveyId, changes) =>
  Object.assign(phone.server.documents.get(`users/user-a/surveys/${surveyId}`), changes);

function setUploadFault(fault) {
  phone.server.getFault = (request) => (isUploadRequest(request) ? fault : null);
}

async function enterForeground() {
  phone.device.enterForeground();
  await flushPromises();
}

test('failures wait 30 s, 2 min, 10 min and 1 h, and the fifth needs Retry', async () => {
  setUploadFault('error');
  const surveyId = await phone.submitCount();
  for (const [index, delaySeconds] of [30, 120, 600, 3600].entries()) {
    await phone.advanceSeconds(delaySeconds - 1);
    expect([countAttempts(), getStatus(surveyId)]).toEqual([index + 1, 'queued']);
    await phone.advanceSeconds(1);
  }
  await phone.advanceSeconds(86400);
  expect([countAttempts(), getStatus(surveyId)]).toEqual([5, 'failed']);
  setUploadFault(null);
  await Promise.all([phone.surveys.retryUpload(surveyId), phone.surveys.retryUpload(surveyId)]);
  expect([countAttempts(), getStatus(surveyId)]).toEqual([6, 'synced']);
});

test('early attempts on reconnecting and foregrounding do not count as failures', async () => {
  setUploadFault('error');
  const surveyId = await phone.submitCount();
  const { nextAttemptAt } = phone.surveys.getSurvey(surveyId);
  for (let index = 0; index < 3; index += 1) {
    await phone.setOnline(false);
    await phone.setOnline(true);
    await enterForeground();
  }
  expect(countAttempts()).toBe(7);
  expect(phone.surveys.getSurvey(surveyId)).toMatchObject({
    status: 'queued',
    failureCount: 1,
    nextAttemptAt,
  });
});

test('three days offline consume no attempt, and the checklist syncs without a tap', async () => {
  await phone.setOnline(false);
  const surveyId = await phone.submitCount();
  for (let hour = 0; hour < 72; hour += 1) await phone.advanceSeconds(3600).then(enterForeground);
  expect(phone.surveys.getSurvey(surveyId)).toMatchObject({
    status: 'queued',
    failureCount: 0,
    hasUnknownOutcome: false,
  });
  await phone.setOnline(true);
  expect([countAttempts(), getStatus(surveyId)]).toEqual([1, 'synced']);
});

test('a lost response is replayed into one survey that keeps its external status', async () => {
  setUploadFault('drop-response');
  const surveyId = await phone.submitCount();
  updateServerSurvey(surveyId, { externalStatus: 'sent' });
  await expect(phone.surveys.revertToDraft(surveyId)).rejects.toThrow('may already be on the server');
  setUploadFault(null);
  await phone.advanceSeconds(30);
  await phone.surveys.refreshSurvey(surveyId);
  expect(phone.listServerDocuments('surveys')).toMatchObject([{ externalStatus: 'sent' }]);
  expect(phone.surveys.getSurvey(surveyId)).toMatchObject({ status: 'synced', externalStatus: 'sent' });
});

test.each([
  [{ observers: 2 }, 'synced'],
  [{ submissionId: 'other' }, 'queued'],
])('a replay that is denied after the change %j leaves the survey %s', async (changes, expected) => {
  setUploadFault('drop-response');
  const surveyId = await phone.submitCount();
  updateServerSurvey(surveyId, changes);
  setUploadFault(null);
  await phone.advanceSeconds(30);
  expect(getStatus(surveyId)).toBe(expected);
});

test.each(['timeout', 'termination'])(
  'a stalled upload returns to the queue after a %s and then syncs',
  async (cause) => {
    setUploadFault('stall');
    const surveyId = await phone.submitCount();
    expect(getStatus(surveyId)).toBe('syncing');
    await phone.setOnline(false);
    await (cause === 'timeout' ? phone.server.stalledRequests[0].timeOut() : phone.launchApp());
    await flushPromises();
    expect(phone.surveys.getSurvey(surveyId)).toMatchObject({ status: 'queued', hasUnknownOutcome: true });
    setUploadFault(null);
    await phone.setOnline(true);
    await phone.server.stalledRequests[0].deliverRequest();
    expect([getStatus(surveyId), phone.listServerDocuments('surveys').length]).toEqual(['synced', 1]);
  },
);

test.each(['reject', 'stall'])(
  'a "%s" of the first checklist blocks no other, even on an old protocol of a left project',
  async (fault) => {
    await phone.setOnline(false);
    const surveyIds = [await phone.submitCount(), await phone.submitCount(), await phone.submitCount()];
    await phone.stores.projects.leaveProject(PROJECT_ID);
    publishTestProject(phone.server, { protocolVersion: 2 });
    phone.server.getFault = ({ path }) => (path.includes(surveyIds[0]) ? fault : null);
    await phone.setOnline(true);
    expect(surveyIds.map((surveyId) => getStatus(surveyId) === 'synced')).toEqual([false, true, true]);
    expect(phone.listServerDocuments('memberships')).toEqual([]);
  },
);

test('a failing station write does not block the upload', async () => {
  phone.server.getFault = ({ path }) => (path.includes('/stations') ? 'stall' : null);
  expect(getStatus(await phone.submitCount())).toBe('synced');
});

test("after a switch with an upload in flight, the next user sees and uploads nothing of the first's", async () => {
  setUploadFault('stall');
  await phone.submitCount();
  await phone.stores.account.signOut({ discardUnsyncedData: true });
  setUploadFault(null);
  await phone.signIn('user-b');
  await phone.server.stalledRequests[0].deliverRequest();
  await phone.advanceSeconds(3600);
  expect([
    await phone.surveys.listSurveys(),
    phone.listServerDocuments('surveys', 'user-b'),
    countAttempts(),
  ]).toEqual([[], [], 1]);
  expect([...phone.device.items.keys()].filter((key) => key.includes('user-a'))).toEqual([]);
});
