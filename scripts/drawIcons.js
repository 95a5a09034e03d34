// Redraws the app's PNG icons from assets/logo.svg.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { chromiumLaunchOptions } = require('./lib/chromium');
const { readTextFile, runCommand } = require('./lib/command');

const ASSETS = path.join(__dirname, '..', 'assets');
const SIZE = 1024;

// The drawing leaves room for Android's crop, which the plain icon does not need.
const ICONS = [
  { file: 'logo.png', ground: 'transparent', scale: 1 },
  { file: 'icon.png', ground: '#0F0F1A', scale: 1.3 },
];

runCommand(async () => {
  const drawing = readTextFile(path.join(ASSETS, 'logo.svg'));
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const { file, ground, scale } of ICONS) {
    await page.setContent(
      `<style>
        body { margin: 0; overflow: hidden; background: ${ground} }
        svg { display: block; scale: ${scale} }
      </style>${drawing}`,
    );
    await page.screenshot({ path: path.join(ASSETS, file), omitBackground: true });
  }
  await browser.close();
});
