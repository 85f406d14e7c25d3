import XMLBuilder from 'fast-xml-builder';
import { DARWIN_CORE_TABLES } from './tables.js';

export const EML_FILE_NAME = 'eml.xml';
const EML_NAMESPACE = 'https://eml.ecoinformatics.org/eml-2.2.0';

/** XML 1.0 has no representation for most control characters, so they are removed. */
const serializeXml = (document) =>
  new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '$', format: true, suppressEmptyNode: true })
    .build({ '?xml': { $version: '1.0', $encoding: 'UTF-8' }, ...document })
    .replace(/[^\t\n\r\x20-\uFFFD]/g, '');

const describeTable = ({ fileName, rowType, terms }, idElementName) => ({
  $rowType: rowType,
  $encoding: 'UTF-8',
  $fieldsTerminatedBy: ',',
  $fieldsEnclosedBy: '"',
  $linesTerminatedBy: '\\n',
  $ignoreHeaderLines: 1,
  files: { location: fileName },
  [idElementName]: { $index: 0 },
  field: terms.map(({ uri }, index) => ({ $index: index, $term: uri })),
});

/** Returns meta.xml, which maps each column of the archive to its term. */
export function serializeDescriptor() {
  const [core, ...extensions] = DARWIN_CORE_TABLES;
  return serializeXml({
    archive: {
      $xmlns: 'http://rs.tdwg.org/dwc/text/',
      $metadata: EML_FILE_NAME,
      core: describeTable(core, 'id'),
      extension: extensions.map((table) => describeTable(table, 'coreid')),
    },
  });
}

/** Returns `coverage`, which starts as null, extended to the position and the date of `stop`. */
export function extendCoverage(coverage, { lat, lng, localDate }) {
  const {
    west = lng,
    east = lng,
    south = lat,
    north = lat,
    firstDate = localDate,
    lastDate = localDate,
  } = coverage ?? {};
  return {
    west: Math.min(west, lng),
    east: Math.max(east, lng),
    south: Math.min(south, lat),
    north: Math.max(north, lat),
    firstDate: localDate < firstDate ? localDate : firstDate,
    lastDate: localDate > lastDate ? localDate : lastDate,
  };
}

const describeCoverage = (project, coverage) => ({
  geographicCoverage: {
    geographicDescription: project.region,
    boundingCoordinates: Object.fromEntries(
      ['west', 'east', 'north', 'south'].map((side) => [
        `${side}BoundingCoordinate`,
        coverage[side].toFixed(6),
      ]),
    ),
  },
  temporalCoverage: {
    rangeOfDates: {
      beginDate: { calendarDate: coverage.firstDate },
      endDate: { calendarDate: coverage.lastDate },
    },
  },
});

/** Returns eml.xml in the GBIF metadata profile. Without `license`, it makes no statement about rights. */
export function serializeEml({ project, coverage, exportedAt, publisher = project.name, license }) {
  return serializeXml({
    'eml:eml': {
      '$xmlns:eml': EML_NAMESPACE,
      '$xmlns:xsi': 'http://www.w3.org/2001/XMLSchema-instance',
      '$xsi:schemaLocation': `${EML_NAMESPACE} https://rs.gbif.org/schema/eml-gbif-profile/1.3/eml.xsd`,
      $packageId: `${project.id}/${exportedAt}`,
      $system: 'Pipitpoint',
      $scope: 'system',
      dataset: {
        title: project.name,
        creator: { organizationName: publisher },
        metadataProvider: { organizationName: publisher },
        pubDate: exportedAt.slice(0, 10),
        abstract: {
          para: [
            project.description || `Surveys of ${project.name} in ${project.region}.`,
            'Each survey is a parent event and each counted stop is a child event. Skipped stops are not events.',
          ],
        },
        ...(license && { intellectualRights: { para: license } }),
        ...(coverage && { coverage: describeCoverage(project, coverage) }),
        contact: { organizationName: publisher },
      },
    },
  });
}
