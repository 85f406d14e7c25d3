import { computeDestinationPoint, getCompassDirection, getDistance, getGreatCircleBearing } from 'geolib';

const DISTANCE_RESOLUTION_M = 0.01;

/** Returns the distance between two `{lat, lng}` positions, rounded to whole metres. */
export const getDistanceM = (origin, target) =>
  Math.round(getDistance(origin, target, DISTANCE_RESOLUTION_M));

/** Returns the initial bearing in whole degrees clockwise from true north. */
export const getBearing = (origin, target) => Math.round(getGreatCircleBearing(origin, target)) % 360;

export const getCompassPoint = (origin, target) => getCompassDirection(origin, target, getGreatCircleBearing);

export function getDestination(origin, distanceM, bearing) {
  const { latitude, longitude } = computeDestinationPoint(origin, distanceM, bearing);
  return { lat: latitude, lng: longitude };
}

export const hasPosition = (record) => record.lat !== null && record.lng !== null;

export const getPosition = ({ lat, lng }) => ({ lat, lng });
