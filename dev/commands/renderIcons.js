// Renders assets/icons/ from theme/logo.js.
import { chromium } from '@playwright/test';
import { createLogoSvg } from '../../theme/logo.js';
import { THEMES } from '../../theme/themes.js';
import { getChromiumOptions } from '../environment/prerequisites.js';
import { runCommand } from '../environment/runCommand.js';

const ICON_SIZE = 1024;
const { primary, onPrimary } = THEMES.light.colors;

const ICONS = {
  icon: { foreground: onPrimary, background: primary, scale: 0.95 },
  // Android masks an adaptive icon to its central 61%.
  'adaptive-icon': { foreground: onPrimary, scale: 0.62 },
  'splash-icon': { foreground: primary, scale: 0.9 },
};

await runCommand(async (addCleanup) => {
  const browser = await chromium.launch(getChromiumOptions());
  addCleanup(() => browser.close());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, options] of Object.entries(ICONS)) {
    await page.setContent(`<body style="margin: 0; overflow: hidden">${createLogoSvg(options)}</body>`);
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: !options.background });
  }
});
