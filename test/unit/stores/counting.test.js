import { getDestination } from '../../../models/geodesy.js';
import { getStopState } from '../../../models/stopLifecycle.js';
import { getSurveyDurationMinutes } from '../../../models/surveyTotals.js';
import { buildStation, getSpecies, ORIGIN } from '../../support/builders.js';
import { createJoinedPhone, TestPhone } from '../../support/TestPhone.js';

let phone;
let surveyId;
const getStop = () => phone.getCurrentStop(surveyId);
const tapSpecies = (...codes) => phone.tapSpecies(surveyId, ...codes);
const listStationNames = () => phone.surveys.getStops(surveyId).map((stop) => stop.stationName);
const supplyFix = (position, accuracyM, ageSeconds = 0) =>
  phone.surveys.applyFix(getStop(), {
    ...position,
    accuracyM,
    timestamp: phone.clock.now() - ageSeconds * 1000,
  });

async function startSurvey(setup, projectOptions, deviceOptions) {
  phone = await createJoinedPhone(projectOptions, deviceOptions);
  surveyId = await phone.startSurvey(setup);
}

describe('timer', () => {
  beforeEach(() => startSurvey());

  test('time spent suspended counts, and an entry after expiry is late', async () => {
    await phone.advanceSeconds(90);
    phone.clock.jumpBy(120000);
    expect(await tapSpecies('AMRO')).toMatchObject({ minuteOfCount: 4, late: false });
    phone.clock.jumpBy(90000);
    await phone.launchApp();
    expect(await tapSpecies('AMRO')).toMatchObject({ minuteOfCount: 6, late: true });
  });

  test.each([false, true])('a backward clock change loses no time (restart: %s)', async (restarts) => {
    await phone.advanceSeconds(130);
    await tapSpecies('AMRO');
    phone.clock.jumpBy(-3600000);
    await (restarts ? phone.launchApp() : phone.surveys.readClock());
    await phone.advanceSeconds(60);
    expect((await tapSpecies('AMRO')).minuteOfCount).toBe(4);
    await phone.surveys.endStop(getStop());
    expect(Date.parse(getStop().endedAt) - Date.parse(getStop().startedAt)).toBe(190000);
  });

  test('the first tap starts a waiting stop, and undoing it resets the timer', async () => {
    await phone.surveys.startNextStop(getStop());
    await phone.advanceSeconds(400);
    expect(await tapSpecies('AMRO')).toMatchObject({ minuteOfCount: 1 });
    await phone.surveys.undoObservation(getStop());
    expect(getStop()).toMatchObject({ startedAt: null, timer: null, observations: [], species: [] });
  });

  test('Restart count clears the stop', async () => {
    await tapSpecies('AMRO');
    await phone.surveys.restartCount(getStop());
    expect([getStopState(getStop()), getStop().observations]).toEqual(['waiting', []]);
  });
});

describe('position', () => {
  test('the most accurate fix of the first minute is stored, and later fixes are not', async () => {
    await startSurvey({ routeId: null });
    await expect(phone.surveys.endStop(getStop())).rejects.toMatchObject({ code: 'position-required' });
    for (const accuracyM of [800, 60, 6, 20]) await supplyFix(ORIGIN, accuracyM);
    await phone.advanceSeconds(61);
    await supplyFix(getDestination(ORIGIN, 30, 0), 3);
    expect(getStop()).toMatchObject({ ...ORIGIN, accuracyM: 6, positionSource: 'gps' });
  });

  test('with no fix in the first minute, the first later fix is stored', async () => {
    await startSurvey({ routeId: null });
    await phone.advanceSeconds(200);
    await supplyFix(ORIGIN, 9, 31);
    expect(getStop().lat).toBeNull();
    await supplyFix(ORIGIN, 9);
    expect(getStop().accuracyM).toBe(9);
  });

  test('a first fix long after the count is not stored, but one after a backward clock change is', async () => {
    await startSurvey({ routeId: null });
    await phone.advanceSeconds(6 * 3600);
    await supplyFix(ORIGIN, 5);
    expect(getStop().lat).toBeNull();

    await startSurvey({ routeId: null });
    phone.clock.jumpBy(-3600000);
    await supplyFix(ORIGIN, 5);
    expect(getStop().lat).toBe(ORIGIN.lat);
  });

  test.each([
    ["the previous stop's fix", ORIGIN, 5, 0],
    ['a fix from the approach', buildStation(2), 5, 10],
    ['an inaccurate fix', buildStation(2), 51, 0],
  ])('a station stop refuses %s', async (_name, position, accuracyM, ageSeconds) => {
    await startSurvey();
    await phone.surveys.startNextStop(getStop());
    await phone.surveys.startTimer(getStop());
    await supplyFix(position, accuracyM, ageSeconds);
    expect(getStop()).toMatchObject({ lng: buildStation(2).lng, positionSource: 'station', accuracyM: -1 });
  });

  test('a pin freezes the position, and moving the stop by hand keeps the distance of the pin', async () => {
    await startSurvey();
    const { id } = await tapSpecies('AMRO');
    await phone.surveys.setObservationPosition(getStop(), id, getDestination(ORIGIN, 80, 0));
    await supplyFix(getDestination(ORIGIN, 40, 0), 3);
    expect(getStop()).toMatchObject({ ...ORIGIN, observations: [{ distanceM: 80, distanceBand: 1 }] });
    await phone.surveys.setStopPosition(getStop(), getDestination(ORIGIN, 40, 0), 'map');
    expect(getStop().observations).toMatchObject([
      { distanceM: 80, lat: expect.closeTo(getDestination(ORIGIN, 120, 0).lat, 6) },
    ]);
  });

  test('assigning the right station moves the stop together with its pins', async () => {
    await startSurvey();
    await phone.surveys.setObservationPosition(
      getStop(),
      (await tapSpecies('AMRO')).id,
      getDestination(ORIGIN, 80, 0),
    );
    await phone.surveys.setStopStation(getStop(), buildStation(4));
    expect(getStop()).toMatchObject({
      stationName: 'Station 4',
      lng: buildStation(4).lng,
      observations: [{ distanceM: 80 }],
    });
  });
});

describe('route', () => {
  async function advanceStop() {
    await phone.surveys.startTimer(getStop());
    await phone.surveys.startNextStop(getStop());
  }

  test('Next stop continues after the chosen station, wraps around and omits inactive stations', async () => {
    await startSurvey({ firstStationId: 'station-3' }, { stationCount: 5 });
    await phone.stores.stations.updateStation('test-project', 'station-4', { active: false });
    for (let index = 0; index < 6; index += 1) await advanceStop();
    expect(listStationNames()).toEqual(['Station 3', 'Station 5', 'Station 1', 'Station 2']);
  });

  test('a stop and a draft can be deleted, but not the only stop or a submitted survey', async () => {
    await startSurvey();
    await advanceStop();
    await phone.surveys.deleteStop(phone.surveys.getStops(surveyId)[0]);
    await expect(phone.surveys.deleteStop(getStop())).rejects.toThrow('at least one stop');
    await phone.launchApp();
    expect(listStationNames()).toEqual(['Station 2']);
    await phone.surveys.deleteSurvey(surveyId);
    expect([...phone.device.items.keys()].filter((key) => key.includes(surveyId))).toEqual([]);
    await expect(phone.surveys.deleteSurvey(await phone.submitCount())).rejects.toThrow("can't be changed");
  });

  test('a start time that is corrected after a restart becomes the time of the first stop', async () => {
    await startSurvey({ date: '2027-06-01', startTime: '06:00' });
    await phone.surveys.restartCount(getStop());
    await phone.advanceSeconds(1800);
    await tapSpecies('AMRO');
    await phone.surveys.updateSurvey(surveyId, { startTime: '06:30' });
    expect((await phone.surveys.readChecklist(surveyId)).stops[0].localTime).toBe('06:30');
  });

  test('maxStops includes skipped stops', async () => {
    await startSurvey({}, { maxStops: 2 });
    await advanceStop();
    await phone.surveys.skipStop(getStop(), 'Gate locked');
    expect(listStationNames()).toHaveLength(2);
    await expect(phone.surveys.goToStation(surveyId, buildStation(3))).rejects.toThrow('up to 2 stops');
  });

  test('a stop with entries cannot be skipped, and an ended stop takes no entries until it is reopened', async () => {
    await startSurvey();
    const firstStop = getStop();
    await tapSpecies('AMRO');
    await expect(phone.surveys.skipStop(firstStop)).rejects.toThrow('no entries');
    await advanceStop();
    await expect(phone.surveys.addObservation(firstStop, { species: getSpecies('SOSP') })).rejects.toThrow(
      'has ended',
    );
    await phone.surveys.reopenStop(firstStop);
    await tapSpecies('SOSP');
    expect(phone.surveys.getStops(surveyId)).toMatchObject([
      { timer: { running: true }, observations: [{}, {}] },
    ]);
  });

  test('double calls of Start, Next stop and Submit act once, and two species taps add two birds', async () => {
    phone = await createJoinedPhone();
    const callTwice = (action) => Promise.all([action(), action()]);
    [surveyId] = await callTwice(() => phone.startSurvey({ id: 'survey-1' }));
    await callTwice(() => tapSpecies('AMRO'));
    await callTwice(() => phone.surveys.startNextStop(getStop()));
    expect(listStationNames()).toEqual(['Station 1', 'Station 2']);
    await callTwice(() => phone.submitSurvey(surveyId));
    expect(phone.listServerDocuments('surveys')).toMatchObject([
      { summary: { stopCount: 1, observationCount: 2 } },
    ]);
    await expect(tapSpecies('AMRO')).rejects.toThrow("can't be changed");
  });

  test('an owl route from 23:40 to 00:50 keeps its date and duration when edited the next day', async () => {
    await startSurvey({ date: '2027-04-10', startTime: '23:40' });
    await advanceStop();
    await phone.advanceSeconds(65 * 60);
    await tapSpecies('BADO');
    await phone.advanceSeconds(5 * 60);
    await phone.surveys.saveDraft(surveyId);
    await phone.advanceSeconds(12 * 3600);
    await phone.surveys.reopenStop(getStop());
    await tapSpecies('BADO');
    await phone.advanceSeconds(600);
    await phone.submitSurvey(surveyId);
    const { survey, stops } = await phone.surveys.readChecklist(surveyId);
    expect([survey.date, getSurveyDurationMinutes(stops, survey.protocol)]).toEqual(['2027-04-10', 70]);
    expect(stops[1]).toMatchObject({ localDate: '2027-04-11', localTime: '00:45' });
  });

  test('a count recorded in Vancouver keeps its local time when uploaded from Toronto', async () => {
    const startTime = Date.parse('2027-06-01T22:30:00-07:00');
    await startSurvey(
      { date: '2027-06-01', startTime: '22:30' },
      {},
      { startTime, timeZone: 'America/Vancouver' },
    );
    await phone.setOnline(false);
    await phone.submitSurvey(surveyId);
    const movedPhone = new TestPhone({
      server: phone.server,
      items: phone.device.items,
      startTime: startTime + 864e5,
      timeZone: 'America/Toronto',
    });
    await movedPhone.launchApp();
    await movedPhone.signIn('user-a');
    expect(phone.listServerDocuments('surveys')).toMatchObject([
      { date: '2027-06-01', startTime: '22:30', timeZone: 'America/Vancouver' },
    ]);
    expect(phone.listServerDocuments(`surveys/${surveyId}/stops`)).toMatchObject([
      { localDate: '2027-06-01', localTime: '22:30', startedAt: '2027-06-02T05:30:00.000Z' },
    ]);
  });

  test('a survey refuses its 10,001st observation', async () => {
    await startSurvey();
    for (let index = 0; index < 10; index += 1) await tapSpecies('AMRO').then(advanceStop);
    for (const [key, value] of [...phone.device.items].filter(([name]) => name.includes('/stops/'))) {
      const stop = JSON.parse(value);
      phone.device.items.set(
        key,
        JSON.stringify({
          ...stop,
          observations: stop.observations.flatMap((observation) => Array(1000).fill(observation)),
        }),
      );
    }
    await phone.launchApp();
    await expect(tapSpecies('AMRO')).rejects.toThrow('up to 10,000 entries');
  });
});
