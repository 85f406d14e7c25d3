import { formatDuration, formatSeason, formatStopName } from './labels.js';
import { isOpen } from './stopLifecycle.js';
import { exceedsExpectedCount, getSpeciesTotals, isCounted } from './surveyTotals.js';
import { isExpired, isTimed } from './timer.js';

/** An untimed count that continues this long after its last entry was probably left running. */
const MAX_IDLE_MINUTES = 60;

export function getDateWarning(date, today, protocol) {
  if (date > today) return 'This date is in the future.';
  const isInSeason = date >= protocol.seasonStart && date <= protocol.seasonEnd;
  return isInSeason
    ? null
    : `This date is outside the season (${formatSeason(protocol)}). You can still survey.`;
}

const formatHighTotal = ({ species, individualCount }) =>
  `${individualCount} ${species.commonName} (usually up to ${species.maxExpectedCount})`;

const getIdleMinutes = (stop) =>
  stop.elapsedSeconds / 60 - Math.max(0, ...stop.observations.map(({ minuteOfCount }) => minuteOfCount));

/** Returns what the observer should check before submitting. None of it blocks Submit. */
export function getReviewWarnings(stops, protocol) {
  const countedStops = stops.filter(isCounted);
  const highTotals = getSpeciesTotals(stops).filter(exceedsExpectedCount);
  const isShortAndEmpty = (stop) =>
    !isOpen(stop) && stop.observations.length === 0 && !isExpired(protocol, stop.elapsedSeconds);
  const shortStops = isTimed(protocol) ? countedStops.filter(isShortAndEmpty) : [];
  const idleStop = !isTimed(protocol) && countedStops.find((stop) => getIdleMinutes(stop) > MAX_IDLE_MINUTES);
  return [
    highTotals.length > 0 &&
      `High count: ${highTotals.map(formatHighTotal).join('; ')}. If it's right, a comment helps.`,
    shortStops.length > 0 &&
      `Ended early with nothing detected: ${shortStops.map(formatStopName).join(', ')}. If you didn't survey there, delete the stop below.`,
    idleStop &&
      `The timer ran for ${formatDuration(idleStop.elapsedSeconds)}, long after your last entry. If you left it running, correct the stop's duration below.`,
  ].filter(Boolean);
}
