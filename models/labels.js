// Formatting of stored values in the words that participants read.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatBand } from './distanceBands.js';
import { getBearing, getCompassPoint, getDistanceM } from './geodesy.js';

export const DETECTION_LABELS = { heard: 'Heard', seen: 'Seen', flyover: 'Flyover' };
export const SEX_LABELS = { male: 'Male', female: 'Female' };
export const AGE_LABELS = { adult: 'Adult', immature: 'Immature', juvenile: 'Juvenile' };
export const EFFORT_LABELS = { stationary: 'Stationary', traveling: 'Travelling', incidental: 'Incidental' };

export const getOptions = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

export const formatInteger = (value) => (value < 1000 ? String(value) : value.toLocaleString('en'));

export const formatQuantity = (count, singular, plural = `${singular}s`) =>
  `${formatInteger(count)} ${count === 1 ? singular : plural}`;

/** Joins the parts that are present with a middle dot. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(' · ');

const formatDate = (localDate) => format(parseISO(localDate), 'd MMM yyyy');

export const formatSurveyStart = ({ date, startTime }) => `${formatDate(date)}, ${startTime}`;

export function formatSeason({ seasonStart, seasonEnd }) {
  const isSameYear = seasonStart.slice(0, 4) === seasonEnd.slice(0, 4);
  return `${format(parseISO(seasonStart), isSameYear ? 'd MMM' : 'd MMM yyyy')} – ${formatDate(seasonEnd)}`;
}

/** Formats seconds as m:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds) {
  const formatTimeComponent = (value) => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${formatTimeComponent(minutes)}`}:${formatTimeComponent(totalSeconds)}`;
}

export const formatDistance = (distanceM) =>
  distanceM < 1000 ? `${distanceM} m` : `${Number((distanceM / 1000).toFixed(distanceM < 10000 ? 2 : 0))} km`;

export function formatDistanceAndBearing(origin, target) {
  const distanceM = getDistanceM(origin, target);
  const direction =
    distanceM > 0 ? ` ${getCompassPoint(origin, target)} (${getBearing(origin, target)}°)` : '';
  return formatDistance(distanceM) + direction;
}

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const formatAccuracy = ({ accuracyM }) =>
  accuracyM > 0 ? `GPS, accurate to ${formatDistance(accuracyM)}` : 'GPS';

export function formatStopPosition(stop) {
  const sources = { gps: formatAccuracy(stop), station: "Station's position", map: 'Chosen by you' };
  return stop.positionSource
    ? joinLabels(formatCoordinates(stop), sources[stop.positionSource])
    : 'No position yet';
}

export const formatMegabytes = (byteCount) =>
  `${Math.max(0.1, byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;

export const formatStopName = (stop) => stop.stationName ?? `Stop ${stop.order}`;

export const formatCountLength = (protocol) =>
  protocol.countMinutes === 0 ? 'Untimed' : formatQuantity(protocol.countMinutes, 'minute');

export function formatObservationDetails(observation, protocol) {
  const getPhaseName = (phaseId) => protocol.phases.find((phase) => phase.id === phaseId)?.name;
  const { distanceBand, distanceM, breedingCode, repeatPhaseIds } = observation;
  return joinLabels(
    DETECTION_LABELS[observation.detection],
    distanceBand !== null && formatBand(protocol.distanceBands, distanceBand),
    distanceM !== null && `Pin at ${formatDistance(distanceM)}`,
    SEX_LABELS[observation.sex],
    AGE_LABELS[observation.age],
    breedingCode && `Breeding code ${breedingCode}`,
    getPhaseName(observation.phaseId) ?? `Minute ${observation.minuteOfCount}`,
    repeatPhaseIds.length > 0 && `Again in ${repeatPhaseIds.map(getPhaseName).join(', ')}`,
    observation.late && 'Late',
    observation.comment,
  );
}
