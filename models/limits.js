/** Version of the local storage keys and of every Firestore document that the app or the portal writes. */
export const FORMAT_VERSION = 1;

/** firestore.rules repeats the limits that it can check; the rules tests compare both. */
export const LIMITS = {
  stopsPerSurvey: 200,
  observationsPerStop: 1000,
  observationsPerSurvey: 10000,
  individualsPerObservation: 999,
  observers: 99,
  speciesPerProject: 20000,
  stationsPerProject: 5000,
  importedFileBytes: 10 * 1024 * 1024,
  surveyCommentLength: 4000,
  observationCommentLength: 200,
  nameLength: 120,
  fieldCount: 20,
  fieldValueLength: 200,
  travelDistanceM: 1000000,
  offlineAreas: 5,
  tilesPerArea: 15000,
};
