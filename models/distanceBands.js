/** Returns the index of the right-closed band that contains `distanceM`, or null if there are no bands. */
export function getBandIndex(distanceBands, distanceM) {
  if (distanceBands.length === 0 || distanceM === null) return null;
  const index = distanceBands.findIndex((upperBound) => distanceM <= upperBound);
  return index === -1 ? distanceBands.length : index;
}

/** Returns the bounds of band `index` in metres. `upperM` is null for the open outer band. */
export const getBandBounds = (distanceBands, index) => ({
  lowerM: distanceBands[index - 1] ?? 0,
  upperM: distanceBands[index] ?? null,
});

export function formatBand(distanceBands, index) {
  const { lowerM, upperM } = getBandBounds(distanceBands, index);
  return upperM === null ? `Over ${lowerM} m` : `${lowerM}–${upperM} m`;
}

export const getBandOptions = (distanceBands) =>
  distanceBands.length === 0
    ? []
    : [...distanceBands, null].map((_, index) => ({ value: index, label: formatBand(distanceBands, index) }));
