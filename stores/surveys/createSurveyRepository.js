import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { hasPosition } from '../../models/geodesy.js';
import { endStop, isOpen, setStopTimer } from '../../models/stopLifecycle.js';
import { localSurveySchema } from '../../models/surveySchema.js';
import { rebaseTimer } from '../../models/timer.js';
import { isEditable, isUnsynced, recoverInterruptedUpload } from '../../models/uploadQueue.js';
import { UserFacingError } from '../../models/UserFacingError.js';
import { encodeStop, storedStopSchema } from '../../services/storage/stopRecord.js';

const READ_CONCURRENCY = 25;

const getSurveyKey = (surveyId) => `surveys/${surveyId}`;
const getStopKey = (stop) => `stops/${stop.surveyId}/${stop.id}`;
const sortStops = (stops) => stops.sort((left, right) => left.order - right.order);

/**
 * State and persistence of surveys: one record per header and one per stop. The state changes only after the
 * write has settled. Every mutation must run inside `enqueue` or `editSurvey`.
 */
export function createSurveyRepository({ storage, clock }) {
  const store = createStore(() => ({ isLoaded: false, surveys: {}, stopsBySurveyId: {} }));
  const enqueue = pLimit(1);
  const limitReads = pLimit(READ_CONCURRENCY);
  const stopKeysBySurveyId = new Map();
  let lastClockReading = clock.now();

  const getSurvey = (surveyId) => store.getState().surveys[surveyId];
  const getStops = (surveyId) => store.getState().stopsBySurveyId[surveyId];
  const getStop = (stopRef) => getStops(stopRef.surveyId).find(({ id }) => id === stopRef.id);
  const listSurveys = () => Object.values(store.getState().surveys);
  const setSurvey = (survey) =>
    store.setState(({ surveys }) => ({ surveys: { ...surveys, [survey.id]: survey } }));
  const setStops = (surveyId, stops) =>
    store.setState(({ stopsBySurveyId }) => ({
      stopsBySurveyId: { ...stopsBySurveyId, [surveyId]: sortStops(stops) },
    }));
  const getOtherStops = (stop) => (getStops(stop.surveyId) ?? []).filter(({ id }) => id !== stop.id);

  function getStopKeys(surveyId) {
    if (!stopKeysBySurveyId.has(surveyId)) stopKeysBySurveyId.set(surveyId, new Set());
    return stopKeysBySurveyId.get(surveyId);
  }

  const readRecords = async (keys, schema) =>
    (await limitReads.map(keys, (key) => storage.records.read(key, schema))).filter(Boolean);

  /** Returns the stops without adding them to the state. */
  const readStops = async (surveyId) =>
    getStops(surveyId) ?? sortStops(await readRecords([...getStopKeys(surveyId)], storedStopSchema));

  async function loadStops(surveyId) {
    const stops = await readStops(surveyId);
    if (!getStops(surveyId)) setStops(surveyId, stops);
    return getStops(surveyId);
  }

  /** Reads the stops that failed to load once more. Resolves with the number that are still unreadable. */
  async function reloadMissingStops(surveyId) {
    const loadedKeys = new Set(getStops(surveyId).map(getStopKey));
    const missingKeys = [...getStopKeys(surveyId)].filter((key) => !loadedKeys.has(key));
    const stops = await readRecords(missingKeys, storedStopSchema);
    if (stops.length > 0) setStops(surveyId, [...getStops(surveyId), ...stops]);
    return missingKeys.length - stops.length;
  }

  async function saveStop(stop) {
    const isSaved = await storage.saveRecord(getStopKey(stop), encodeStop(stop));
    getStopKeys(stop.surveyId).add(getStopKey(stop));
    setStops(stop.surveyId, [...getOtherStops(stop), stop]);
    return isSaved;
  }

  async function removeStop(stop) {
    await storage.saveRecord(getStopKey(stop), null);
    getStopKeys(stop.surveyId).delete(getStopKey(stop));
    setStops(stop.surveyId, getOtherStops(stop));
  }

  /** A failed write can leave a stop open although a later one was stored. */
  async function endSupersededStops(stops) {
    for (const stop of stops.filter(isOpen).slice(0, -1).filter(hasPosition)) {
      await (stop.timer ? saveStop(endStop(stop, stop.timer.updatedAt)) : removeStop(stop));
    }
  }

  async function rebaseRunningTimers(previousNow, now) {
    for (const stop of Object.values(store.getState().stopsBySurveyId).flat()) {
      if (stop.timer?.running && Math.max(previousNow, stop.timer.updatedAt) > now) {
        await saveStop(setStopTimer(stop, rebaseTimer(stop.timer, previousNow, now)));
      }
    }
  }

  /** Returns the time, and keeps running timers continuous if the clock was set back since the last call. */
  function readClock() {
    const [previousNow, now] = [lastClockReading, clock.now()];
    lastClockReading = now;
    if (now < previousNow) enqueue(() => rebaseRunningTimers(previousNow, now));
    return now;
  }

  return {
    store,
    enqueue,
    readClock,
    getSurvey,
    getStops,
    getStop,
    listSurveys,
    readStops,
    loadStops,
    reloadMissingStops,
    saveStop,
    removeStop,

    countStoredStops: (surveyId) => getStopKeys(surveyId).size,

    /** Stop records whose header is missing or corrupt. */
    listOrphanedStopKeys: () =>
      [...stopKeysBySurveyId].flatMap(([surveyId, keys]) => (getSurvey(surveyId) ? [] : [...keys])),

    /** Loads every header, and the stops of each survey that is not synced. */
    load() {
      const now = readClock();
      return enqueue(async () => {
        const keys = await storage.records.listKeys('');
        keys
          .filter((key) => key.startsWith('stops/'))
          .forEach((key) => getStopKeys(key.split('/')[1]).add(key));
        const headers = await readRecords(
          keys.filter((key) => key.startsWith('surveys/')),
          localSurveySchema,
        );
        await Promise.all(headers.filter(isUnsynced).map(({ id }) => loadStops(id)));
        await Promise.all(Object.values(store.getState().stopsBySurveyId).map(endSupersededStops));
        await rebaseRunningTimers(now, now);
        const surveys = Object.fromEntries(
          headers.map((header) => [header.id, recoverInterruptedUpload(header)]),
        );
        store.setState({ isLoaded: true, surveys });
      });
    },

    /** Runs `edit(survey, now)` in turn, with the time of this call. Rejects for a submitted survey. */
    editSurvey(surveyId, edit) {
      const now = readClock();
      return enqueue(() => {
        const survey = getSurvey(surveyId);
        if (!survey) throw new UserFacingError('This checklist no longer exists.');
        if (!isEditable(survey)) {
          throw new UserFacingError("This checklist has been submitted and can't be changed.");
        }
        return edit(survey, now);
      });
    },

    /** Applies the header even if the write fails, and retries the write. */
    async saveSurvey(survey) {
      const isSaved = await storage.saveRecord(getSurveyKey(survey.id), survey);
      setSurvey(survey);
      return isSaved;
    },

    /** Applies the header only if it and all earlier writes are stored. */
    async commitSurvey(survey) {
      await storage.commitRecord(getSurveyKey(survey.id), survey, getSurvey(survey.id));
      setSurvey(survey);
    },

    /** Stores the server's copy of a synced survey, the header last. `stops` is null if they are unchanged. */
    async storeServerCopy(survey, stops) {
      for (const stop of stops ?? []) {
        await storage.records.write(getStopKey(stop), encodeStop(stop));
        getStopKeys(survey.id).add(getStopKey(stop));
      }
      await storage.commitRecord(getSurveyKey(survey.id), survey, getSurvey(survey.id));
      if (stops && getStops(survey.id)) setStops(survey.id, stops);
      setSurvey(survey);
    },

    async removeSurvey(surveyId) {
      await storage.commitRecord(getSurveyKey(surveyId), null, getSurvey(surveyId));
      const { [surveyId]: _survey, ...surveys } = store.getState().surveys;
      const { [surveyId]: _stops, ...stopsBySurveyId } = store.getState().stopsBySurveyId;
      store.setState({ surveys, stopsBySurveyId });
      for (const key of getStopKeys(surveyId)) await storage.saveRecord(key, null);
      stopKeysBySurveyId.delete(surveyId);
    },
  };
}
