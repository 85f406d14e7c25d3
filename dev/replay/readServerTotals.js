function sumCountsBy(observations, fieldName) {
  const totals = {};
  for (const { [fieldName]: key, count } of observations) {
    if (key !== null) totals[key] = (totals[key] ?? 0) + count;
  }
  return Object.fromEntries(Object.entries(totals).sort());
}

/** Computes the keys of expected.json from a user's raw Firestore documents. */
export async function readServerTotals(firestore, userId) {
  const surveys = (await firestore.collection(`users/${userId}/surveys`).get()).docs;
  const stops = (await Promise.all(surveys.map(({ ref }) => ref.collection('stops').get()))).flatMap(
    ({ docs }) => docs,
  );
  const observations = stops.flatMap((stop) => stop.get('observations'));
  return {
    surveyCount: surveys.length,
    stopCount: stops.length,
    observationCount: observations.length,
    individualCount: observations.reduce((sum, { count }) => sum + count, 0),
    lateObservationCount: observations.filter(({ late }) => late).length,
    individualsByDistanceBand: sumCountsBy(observations, 'distanceBand'),
    individualsBySpecies: sumCountsBy(observations, 'speciesCode'),
  };
}
