// A survey is a parent event and each counted stop is its child. A skipped stop was not sampled, so it is no event.
import { hasPosition } from '../../models/geodesy.js';
import { getObservedSpecies, isCounted } from '../../models/surveyTotals.js';
import { isTimed } from '../../models/timer.js';
import { getStopStatus, OBSERVATION_TABLE } from '../checklistTables.js';
import { describeFieldValues, getStationLabel } from '../stopDescriptions.js';

const DWC = 'http://rs.tdwg.org/dwc/terms/';
const ECO = 'http://rs.tdwg.org/eco/terms/';

const PROTOCOL_NAMES = {
  point_count: 'point count',
  owl_nocturnal: 'nocturnal owl survey',
  atlas: 'breeding bird atlas checklist',
  other: 'wildlife count',
};

const STOP_REMARKS = {
  nothing_detected: 'Nothing detected.',
  invalid_records: 'Invalid records were omitted.',
};

const isRecorded = (value) => value !== null && value !== '' && JSON.stringify(value) !== '{}';
const formatProperties = (properties) =>
  JSON.stringify(Object.fromEntries(Object.entries(properties).filter(([, value]) => isRecorded(value))));

const describeFields = ({ protocol }, values) => Object.fromEntries(describeFieldValues(protocol, values));

const getEffortMinutes = (stops) =>
  Number((stops.reduce((sum, stop) => sum + stop.effortSeconds, 0) / 60).toFixed(2));

const describeProtocol = (protocol) =>
  [
    `${protocol.name}, protocol version ${protocol.protocolVersion}`,
    isTimed(protocol) ? `${protocol.countMinutes}-minute count` : 'untimed count',
    `radius ${protocol.radiusMeters} m`,
    protocol.distanceBands.length > 0 && `distance band limits ${protocol.distanceBands.join(', ')} m`,
  ]
    .filter(Boolean)
    .join('; ');

/** Returns the Event and Humboldt terms that describe the sampling of `countedStops`. */
function getSamplingTerms(survey, countedStops) {
  const { protocol } = survey;
  const effortMinutes = getEffortMinutes(countedStops);
  const isComplete =
    survey.completeChecklist &&
    countedStops.length > 0 &&
    countedStops.every((stop) => getStopStatus(stop) !== 'invalid_records');
  const completeness = isComplete ? 'reportedComplete' : 'reportedIncomplete';
  return {
    datasetName: protocol.name,
    samplingProtocol: PROTOCOL_NAMES[protocol.surveyType],
    sampleSizeValue: effortMinutes,
    sampleSizeUnit: 'minute',
    samplingEffort: `${effortMinutes} minutes by ${survey.observers} observer${survey.observers === 1 ? '' : 's'}`,
    siteCount: countedStops.length,
    verbatimTargetScope: `Species list of ${protocol.name}, version ${protocol.protocolVersion}`,
    targetTaxonomicScope: protocol.targetSpeciesOnly || protocol.surveyType === 'other' ? null : 'Aves',
    taxonCompletenessReported: survey.allSpeciesReported === null ? 'notReported' : completeness,
    isTaxonomicScopeFullyReported: isComplete,
    isAbsenceReported: false,
    protocolNames: PROTOCOL_NAMES[protocol.surveyType],
    protocolDescriptions: describeProtocol(protocol),
    isAbundanceReported: true,
    isAbundanceCapReported: false,
    hasVouchers: false,
    hasMaterialSamples: false,
    samplingPerformedBy: survey.userId,
    isSamplingEffortReported: true,
    samplingEffortProtocol: survey.effortType,
    samplingEffortValue: effortMinutes,
    samplingEffortUnit: 'minutes',
  };
}

function createSurveyEvent(survey, stops) {
  const skipRemarks = stops
    .filter((stop) => stop.skipped)
    .map(
      (stop) =>
        `Not surveyed: ${stop.stationName ?? `stop ${stop.order}`}${stop.skipReason && ` (${stop.skipReason})`}`,
    );
  return {
    ...getSamplingTerms(survey, stops.filter(isCounted)),
    eventID: survey.id,
    eventType: 'Survey',
    eventDate: survey.date,
    eventTime: survey.startTime,
    locationID: survey.routeId,
    locality: survey.routeName,
    eventRemarks: [survey.comment, ...skipRemarks].filter(Boolean).join(' | '),
    dynamicProperties: formatProperties({
      timeZone: survey.timeZone,
      travelDistanceM: survey.travelDistanceM,
      weather: describeFields(survey, survey.weather),
      endWeather: describeFields(survey, survey.endWeather),
    }),
  };
}

const createStopEvent = (survey, stop) => ({
  ...getSamplingTerms(survey, [stop]),
  eventID: stop.id,
  parentEventID: survey.id,
  eventType: 'Site Visit',
  eventDate: stop.localDate,
  eventTime: stop.localTime,
  locationID: stop.stationId,
  locality: getStationLabel(survey, stop),
  decimalLatitude: stop.lat,
  decimalLongitude: stop.lng,
  geodeticDatum: 'EPSG:4326',
  // The location is the count circle, and an occurrence without a pin inherits it.
  coordinateUncertaintyInMeters: survey.protocol.radiusMeters + Math.max(0, Math.ceil(stop.accuracyM)),
  eventRemarks: STOP_REMARKS[getStopStatus(stop)],
  dynamicProperties: formatProperties({
    startedAt: stop.startedAt,
    endedAt: stop.endedAt,
    countMinutes: survey.protocol.countMinutes,
    positionSource: stop.positionSource,
    stopFields: describeFields(survey, stop.stopFieldValues),
  }),
});

const createEvents = ({ survey, stops }) => [
  createSurveyEvent(survey, stops),
  ...stops.filter(isCounted).map((stop) => createStopEvent(survey, stop)),
];

const OCCURRENCE_PROPERTY_NAMES = [
  'detection',
  'distanceM',
  'bandLowerM',
  'bandUpperM',
  'minuteOfCount',
  'late',
  'phaseId',
  'repeatPhaseIds',
  'breedingCode',
];

function createOccurrence(survey, stop, observation) {
  const species = getObservedSpecies(stop, observation);
  const record = OBSERVATION_TABLE.createRecord({ survey, stop, observation });
  return {
    eventID: stop.id,
    occurrenceID: observation.id,
    basisOfRecord: 'HumanObservation',
    occurrenceStatus: 'present',
    scientificName: species.scientificName,
    vernacularName: species.commonName,
    taxonID: species.code,
    individualCount: observation.count,
    sex: observation.sex,
    lifeStage: observation.age,
    behavior: survey.protocol.breedingCodes.find(({ code }) => code === observation.breedingCode)?.meaning,
    recordedBy: survey.userId,
    decimalLatitude: observation.lat,
    decimalLongitude: observation.lng,
    geodeticDatum: hasPosition(observation) ? 'EPSG:4326' : null,
    occurrenceRemarks: observation.comment,
    dynamicProperties: formatProperties(
      Object.fromEntries(OCCURRENCE_PROPERTY_NAMES.map((name) => [name, record[name]])),
    ),
  };
}

const createTerms = (namespace, names) => names.map((name) => ({ name, uri: namespace + name }));

/** The core, then its extensions. The first term of each is `eventID`, which links them. */
export const DARWIN_CORE_TABLES = [
  {
    fileName: 'event.csv',
    rowType: `${DWC}Event`,
    terms: createTerms(DWC, [
      'eventID',
      'parentEventID',
      'eventType',
      'datasetName',
      'eventDate',
      'eventTime',
      'samplingProtocol',
      'sampleSizeValue',
      'sampleSizeUnit',
      'samplingEffort',
      'locationID',
      'locality',
      'decimalLatitude',
      'decimalLongitude',
      'geodeticDatum',
      'coordinateUncertaintyInMeters',
      'eventRemarks',
      'dynamicProperties',
    ]),
    createRecords: createEvents,
  },
  {
    fileName: 'occurrence.csv',
    rowType: `${DWC}Occurrence`,
    terms: createTerms(DWC, [
      'eventID',
      'occurrenceID',
      'basisOfRecord',
      'occurrenceStatus',
      'scientificName',
      'vernacularName',
      'taxonID',
      'individualCount',
      'sex',
      'lifeStage',
      'behavior',
      'recordedBy',
      'decimalLatitude',
      'decimalLongitude',
      'geodeticDatum',
      'occurrenceRemarks',
      'dynamicProperties',
    ]),
    createRecords: ({ survey, stops }) =>
      stops.flatMap((stop) =>
        stop.observations.map((observation) => createOccurrence(survey, stop, observation)),
      ),
  },
  {
    fileName: 'humboldt.csv',
    rowType: `${ECO}Event`,
    terms: [
      ...createTerms(DWC, ['eventID']),
      ...createTerms(ECO, [
        'siteCount',
        'verbatimTargetScope',
        'targetTaxonomicScope',
        'taxonCompletenessReported',
        'isTaxonomicScopeFullyReported',
        'isAbsenceReported',
        'protocolNames',
        'protocolDescriptions',
        'isAbundanceReported',
        'isAbundanceCapReported',
        'hasVouchers',
        'hasMaterialSamples',
        'samplingPerformedBy',
        'isSamplingEffortReported',
        'samplingEffortProtocol',
        'samplingEffortValue',
        'samplingEffortUnit',
      ]),
    ],
    createRecords: createEvents,
  },
];
