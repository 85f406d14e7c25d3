import { strToU8, zipSync } from 'fflate';
import { CHECKLIST_EXPORT_FORMATS } from '../formats/checklistExports.js';
import { parseStationFile } from '../formats/stationFile.js';
import { getLocalStart } from '../models/formSchemas.js';
import { FORMAT_VERSION, LIMITS } from '../models/limits.js';
import { compareByCreatedAt } from '../models/primitiveSchemas.js';
import { UserFacingError } from '../models/UserFacingError.js';

const getExportName = (formatId) =>
  `${formatId === 'ebird' ? 'ebird' : 'observations'}.${CHECKLIST_EXPORT_FORMATS[formatId].extension}`;

/** Import and export of files. All of it works offline. */
export function createFileActions({ services, getUser, stores: { storage, projects, stations, surveys } }) {
  const { sharing, documentPicker, fileSystem, clock } = services;

  return {
    /** Resolves with `{fileName, stations, problems}`, or null if the user cancels. */
    async pickStationFile() {
      const asset = await documentPicker.pickFile();
      if (!asset) return null;
      if (asset.size > LIMITS.importedFileBytes) {
        throw new UserFacingError(`A station file can be up to ${LIMITS.importedFileBytes / 2 ** 20} MB.`);
      }
      const fileName = asset.name;
      return { fileName, ...parseStationFile({ fileName, bytes: await fileSystem.readPickedFile(asset) }) };
    },

    async exportChecklist(surveyId, formatId) {
      const { mimeType, serialize } = CHECKLIST_EXPORT_FORMATS[formatId];
      const checklist = await surveys.readChecklist(surveyId);
      const content = serialize([checklist]);
      if (content.trim() === '') {
        throw new UserFacingError('This format needs at least one recorded species.');
      }
      const { projectId, date, startTime } = checklist.survey;
      const fileName = `${projectId}-${date}-${startTime.replace(':', '')}-${getExportName(formatId)}`;
      await sharing.shareFile({ fileName, mimeType, content });
    },

    /** Shares a ZIP archive with both CSV formats, all records as JSON and the text of corrupt records. */
    async exportAllData() {
      const headers = (await surveys.listSurveys()).sort(compareByCreatedAt);
      const checklists = await Promise.all(headers.map(({ id }) => surveys.readChecklist(id)));
      const records = {
        formatVersion: FORMAT_VERSION,
        user: getUser(),
        memberships: Object.values(projects.getState().memberships),
        routesAndStations: stations.getState().recordsByProjectId,
        checklists,
        corruptRecords: await storage.records.readCorruptRecords(surveys.listOrphanedStopKeys()),
      };
      const entries = ['csv', 'ebird'].map((formatId) => [
        getExportName(formatId),
        strToU8(CHECKLIST_EXPORT_FORMATS[formatId].serialize(checklists)),
      ]);
      await sharing.shareFile({
        fileName: `pipitpoint-${getLocalStart(clock.now()).date}.zip`,
        mimeType: 'application/zip',
        content: zipSync(
          { ...Object.fromEntries(entries), 'records.json': strToU8(JSON.stringify(records)) },
          { level: 1 },
        ),
      });
    },
  };
}
