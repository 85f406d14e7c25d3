import { z } from 'zod';
import { publishedProjectSchema, speciesSchema } from '../../models/projectSchema.js';
import { templateStationSchema } from '../../models/stationSchema.js';
import { UserFacingError } from '../../models/UserFacingError.js';

export const downloadSchema = z.object({
  project: publishedProjectSchema,
  species: z.array(speciesSchema),
  stations: z.array(templateStationSchema),
});

export function createProjectApi({ readDocument, readCollection }) {
  async function getProject(projectId) {
    const document = await readDocument(`projects/${projectId}`);
    if (!document) throw new UserFacingError('This project is no longer available.');
    const { data: project } = publishedProjectSchema.safeParse(document);
    if (!project) throw new UserFacingError('Update Pipitpoint to use this project.');
    return project;
  }

  return {
    getProject,

    /** Omits projects that this version of the app cannot read. */
    listProjects: async () =>
      (await readCollection('projects')).flatMap(
        (document) => publishedProjectSchema.safeParse(document).data ?? [],
      ),

    /** Returns one whole version as `{project, species, stations}`, or rejects. `onProgress` receives 0 to 1. */
    async downloadProject(projectId, onProgress) {
      const project = await getProject(projectId);
      let receivedCount = 0;
      const onPage = (documentCount) => {
        receivedCount += documentCount;
        onProgress(Math.min(1, receivedCount / (project.speciesCount + project.stationCount + 1)));
      };
      const [species, stations] = await Promise.all(
        ['species', 'stations'].map((name) =>
          readCollection(`projects/${projectId}/${name}`, { pageSize: 1000, onPage }),
        ),
      );
      const projectAfter = await getProject(projectId);
      const isConsistent =
        !project.publishing &&
        !projectAfter.publishing &&
        project.protocolVersion === projectAfter.protocolVersion &&
        species.length === project.speciesCount &&
        stations.length === project.stationCount;
      if (!isConsistent) throw new UserFacingError('This project is being updated. Try again in a minute.');
      species.sort((left, right) => left.sortOrder - right.sortOrder);
      return downloadSchema.parse({ project, species, stations });
    },
  };
}
