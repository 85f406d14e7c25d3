import { hasPosition } from '../models/geodesy.js';
import { getSpeciesTotals } from '../models/surveyTotals.js';
import { OBSERVATION_TABLE, STANDALONE_STOP_TABLE } from './checklistTables.js';

const createFeature = (featureType, record) => ({
  type: 'Feature',
  id: record.id,
  geometry: hasPosition(record) ? { type: 'Point', coordinates: [record.lng, record.lat] } : null,
  properties: { featureType, ...record },
});

const formatSpeciesTotals = (stop) =>
  getSpeciesTotals([stop])
    .map(({ species, individualCount }) => `${species.code}:${individualCount}`)
    .join('|');

/** Returns a feature for each stop and each pin. A bird without a pin appears in its stop's `speciesTotals`. */
export const createFeatures = ({ survey, stops }) =>
  stops.flatMap((stop) => [
    createFeature('stop', {
      ...STANDALONE_STOP_TABLE.createRecord({ survey, stop }),
      speciesTotals: formatSpeciesTotals(stop),
    }),
    ...stop.observations
      .filter(hasPosition)
      .map((observation) =>
        createFeature('observation', OBSERVATION_TABLE.createRecord({ survey, stop, observation })),
      ),
  ]);

export const serializeGeoJson = (checklists) =>
  `${JSON.stringify({ type: 'FeatureCollection', features: checklists.flatMap(createFeatures) })}\n`;
