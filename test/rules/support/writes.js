// The app's writes as `{path, data, merge?}`, built with its schemas so that a new field fails the rules tests.
import { FORMAT_VERSION } from '../../../models/limits.js';
import { formatInstant } from '../../../models/primitiveSchemas.js';
import { membershipSchema } from '../../../models/projectSchema.js';
import { getProjectScopedId, userRouteSchema, userStationSchema } from '../../../models/stationSchema.js';
import { buildStation, buildUploadPayload, START_TIME } from '../../support/builders.js';

const formatVersion = FORMAT_VERSION;
const projectId = 'test-project';
const instant = formatInstant(START_TIME);

export const changeWrite = (write, changes) => ({ ...write, data: { ...write.data, ...changes } });

export const buildProfileWrite = (userId) => ({
  path: `users/${userId}`,
  data: {
    formatVersion,
    id: userId,
    email: 'observer@example.com',
    displayName: 'Test observer',
    createdAt: instant,
    autoSyncExternal: true,
  },
});

export function buildMembershipWrite(userId) {
  const membership = membershipSchema.parse({ userId, projectId, joinedAt: instant, downloadState: 'none' });
  return { path: `users/${userId}/memberships/${projectId}`, data: { formatVersion, ...membership } };
}

export function buildRouteWrite(userId) {
  const route = userRouteSchema.parse({
    id: 'route-1',
    projectId,
    userId,
    name: 'Route 1',
    updatedAt: instant,
  });
  return {
    path: `users/${userId}/routes/${getProjectScopedId(route)}`,
    data: { formatVersion, ...route },
    merge: true,
  };
}

/** Omits `usedInSubmitted`, as the app does while it is false. */
export function buildStationWrite(userId, order = 1) {
  const { usedInSubmitted: _usedInSubmitted, ...station } = userStationSchema.parse(
    buildStation(order, { userId, updatedAt: instant }),
  );
  return {
    path: `users/${userId}/stations/${getProjectScopedId(station)}`,
    data: { formatVersion, ...station },
    merge: true,
  };
}

/** Returns the survey's write, then those of its stops. */
export function buildUploadWrites(userId, options) {
  const { survey, stops } = buildUploadPayload({ userId, ...options });
  const path = `users/${userId}/surveys/${survey.id}`;
  return [
    { path, data: survey, merge: true },
    ...stops.map((stop) => ({ path: `${path}/stops/${stop.id}`, data: stop })),
  ];
}

/** For each document type, builds a batch whose first write is that document. */
export const BATCH_BUILDERS = {
  profile: (userId) => [buildProfileWrite(userId)],
  membership: (userId) => [buildMembershipWrite(userId)],
  route: (userId) => [buildRouteWrite(userId)],
  station: (userId) => [buildStationWrite(userId)],
  survey: (userId) => buildUploadWrites(userId),
  stop: (userId) => buildUploadWrites(userId).reverse(),
};
