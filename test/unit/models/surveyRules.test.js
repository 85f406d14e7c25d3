import { getHighestEvidence, STANDARD_BREEDING_CODES } from '../../../models/breedingCodes.js';
import { LIMITS } from '../../../models/limits.js';
import { addObservation } from '../../../models/observations.js';
import { reopenStop } from '../../../models/stopLifecycle.js';
import {
  buildProtocol,
  buildStop,
  buildSurvey,
  buildUploadPayload,
  getSpecies,
} from '../../support/builders.js';

const buildStopDocument = (stop, protocolOverrides) =>
  buildUploadPayload({ stops: [stop], protocol: buildProtocol(protocolOverrides) }).stops[0];

test.each([
  [0, 0],
  [50, 0],
  [50.4, 0],
  [50.6, 1],
  [80, 1],
  [100, 1],
  [101, 2],
])('a pin at %d m is in band %d', (distanceM, distanceBand) => {
  const { observations } = buildStopDocument({ observations: [{ speciesCode: 'AMRO', distanceM }] });
  expect(observations).toMatchObject([{ distanceBand, distanceM: Math.round(distanceM) }]);
});

test('a project without bands stores the distance and no band', () => {
  const { observations } = buildStopDocument(
    { observations: [{ speciesCode: 'AMRO', distanceM: 80 }] },
    { distanceBands: [] },
  );
  expect(observations).toMatchObject([{ distanceBand: null, distanceM: 80 }]);
});

test.each([
  [5, 299, 5, false],
  [5, 300, 6, true],
  [0, 7200, 121, false],
])(
  'in a %d-minute count an entry at %d s is in minute %d with late=%s',
  (countMinutes, atSeconds, minuteOfCount, late) => {
    const { observations } = buildStopDocument(
      { observations: [{ speciesCode: 'AMRO', atSeconds }] },
      { countMinutes },
    );
    expect(observations).toMatchObject([{ minuteOfCount, late }]);
  },
);

test.each([
  [5, 120, 0, 120],
  [5, 900, 0, 300],
  [5, 900, 370, 420],
  [0, 900, 0, 900],
])(
  'a %d-minute count that ran %d s with its last entry at %d s reports %d s of effort',
  (countMinutes, durationSeconds, atSeconds, expected) => {
    const stop = buildStopDocument(
      { durationSeconds, observations: [{ speciesCode: 'AMRO', atSeconds }] },
      { countMinutes },
    );
    expect(stop.effortSeconds).toBe(expected);
  },
);

test.each([
  [{}, true],
  [{ allSpeciesReported: null }, false],
  [{ effortType: 'incidental' }, false],
  [{ protocol: buildProtocol({ surveyType: 'owl_nocturnal' }) }, false],
])('completeChecklist, case %#', (overrides, expected) => {
  expect(buildUploadPayload(overrides).survey.completeChecklist).toBe(expected);
});

test('the highest breeding evidence follows the order of the codes', () => {
  const getCode = (...codes) =>
    getHighestEvidence(
      codes.map((breedingCode) => ({ breedingCode })),
      STANDARD_BREEDING_CODES,
    )?.code;
  expect([getCode('S', 'NB', 'P'), getCode('S', 'H'), getCode(null)]).toEqual(['NB', 'S', undefined]);
});

test('a full stop refuses another observation and names the limit', () => {
  const survey = buildSurvey();
  const stop = reopenStop(
    buildStop(survey, 1, { observations: [{ speciesCode: 'AMRO' }] }),
    survey.protocol,
    0,
  );
  const addToStopWith = (count) =>
    addObservation({ ...stop, observations: Array(count).fill(stop.observations[0]) }, survey.protocol, {
      id: 'next',
      species: getSpecies('AMRO'),
      detection: 'seen',
      now: 0,
    });
  expect(addToStopWith(LIMITS.observationsPerStop - 1).observations).toHaveLength(1000);
  expect(() => addToStopWith(LIMITS.observationsPerStop)).toThrow('up to 1,000 entries');
});
