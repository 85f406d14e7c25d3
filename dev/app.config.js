import path from 'node:path';
import appJson from '../app.json' with { type: 'json' };

const { name, slug, version, scheme } = appJson.expo;

export default {
  name,
  slug,
  version,
  scheme,
  platforms: ['web'],
  web: { output: 'single', favicon: path.resolve('assets/icons/icon.png') },
};
