import { FORMAT_VERSION } from '../../models/limits.js';
import { defaultToNull } from '../../models/primitiveSchemas.js';
import { membershipSchema } from '../../models/projectSchema.js';
import { getProjectScopedId, userRouteSchema, userStationSchema } from '../../models/stationSchema.js';
import { stopDocumentSchema, surveyDocumentSchema } from '../../models/surveySchema.js';
import { userSchema } from '../../models/userSchema.js';
import { REQUEST_TIMEOUT_MS } from './withTimeout.js';

const RECORDS_PER_BATCH = 200;

/** Extends the upload timeout enough for a connection of about 100 kbit/s. */
const UPLOAD_MS_PER_OBSERVATION = 50;

/** `externalStatus` is null until the forwarding function has run. */
const storedSurveySchema = surveyDocumentSchema.extend({
  externalStatus: defaultToNull(surveyDocumentSchema.shape.externalStatus.unwrap()),
});

const createDocument = (schema, record) => ({ ...schema.parse(record), formatVersion: FORMAT_VERSION });

/** `usedInSubmitted: false` is omitted, so that a merge never clears what another phone set. */
function createStationDocument(record) {
  const { usedInSubmitted, ...document } = createDocument(userStationSchema, record);
  return usedInSubmitted ? { ...document, usedInSubmitted } : document;
}

/** The documents under `users/{userId}`. */
export function createUserApi({ readDocument, readCollection, writeDocuments, deleteDocument }, userId) {
  const userPath = `users/${userId}`;

  /** An invalid document is omitted, so that it hides no other. */
  const listRecords = async (name, schema, pageSize) =>
    (await readCollection(`${userPath}/${name}`, { pageSize })).flatMap(
      (data) => schema.safeParse(data).data ?? [],
    );

  return {
    /** Returns the stored profile, and first creates it from `user` if there is none. */
    async ensureProfile(user) {
      const storedProfile = await readDocument(userPath);
      if (storedProfile) return userSchema.parse(storedProfile);
      const { id, email, displayName, createdAt, autoSyncExternal } = user;
      const data = { formatVersion: FORMAT_VERSION, id, email, displayName, createdAt, autoSyncExternal };
      await writeDocuments([{ path: userPath, data, merge: true }]);
      return userSchema.parse(data);
    },

    updateProfile: (changes) => writeDocuments([{ path: userPath, data: changes, merge: true }]),

    listMemberships: () => listRecords('memberships', membershipSchema),

    setMembership: (membership) =>
      writeDocuments([
        {
          path: `${userPath}/memberships/${membership.projectId}`,
          data: createDocument(membershipSchema, membership),
        },
      ]),

    deleteMembership: (projectId) => deleteDocument(`${userPath}/memberships/${projectId}`),

    listRoutes: () => listRecords('routes', userRouteSchema),

    listStations: () => listRecords('stations', userStationSchema),

    async setRouteRecords({ routes, stations }) {
      const createWrite = (name, data) => ({
        path: `${userPath}/${name}/${getProjectScopedId(data)}`,
        data,
        merge: true,
      });
      const writes = [
        ...routes.map((route) => createWrite('routes', createDocument(userRouteSchema, route))),
        ...stations.map((station) => createWrite('stations', createStationDocument(station))),
      ];
      for (let start = 0; start < writes.length; start += RECORDS_PER_BATCH) {
        await writeDocuments(writes.slice(start, start + RECORDS_PER_BATCH));
      }
    },

    listSurveys: () => listRecords('surveys', storedSurveySchema, 100),

    async getSurvey(surveyId) {
      const document = await readDocument(`${userPath}/surveys/${surveyId}`);
      return document && storedSurveySchema.parse(document);
    },

    listStops: (surveyId) => listRecords(`surveys/${surveyId}/stops`, stopDocumentSchema, 50),

    /** Writes the survey and its stops in one atomic, idempotent request. */
    uploadSurvey({ survey, stops }) {
      const surveyPath = `${userPath}/surveys/${survey.id}`;
      return writeDocuments(
        [
          { path: surveyPath, data: survey, merge: true },
          ...stops.map((stop) => ({ path: `${surveyPath}/stops/${stop.id}`, data: stop })),
        ],
        REQUEST_TIMEOUT_MS + survey.summary.observationCount * UPLOAD_MS_PER_OBSERVATION,
      );
    },
  };
}
