import { appendFileSync, writeFileSync } from 'node:fs';
import { createFeatures } from '../../formats/geoJson.js';

export function createGeoJsonWriter({ outputPath, getStagingPath }) {
  const stagingPath = getStagingPath('features');
  let separator = '\n';
  writeFileSync(stagingPath, '{"type":"FeatureCollection","features":[');
  return {
    writeChecklist(checklist) {
      const lines = createFeatures(checklist).map((feature) => JSON.stringify(feature));
      if (lines.length === 0) return;
      appendFileSync(stagingPath, separator + lines.join(',\n'));
      separator = ',\n';
    },
    async finishFiles() {
      appendFileSync(stagingPath, '\n]}\n');
      return [[stagingPath, outputPath]];
    },
  };
}
