// Draws the app's icons and splash images, and renders them to assets/.
import path from 'node:path';
import { launchBrowser } from './lib/browser.js';
import { PROJECT_ROOT } from './lib/paths.js';

const BROWN = '#85634A';
const SAND = '#CDADA0';
const WHITE = '#FFFFFF';

// A headline bubble whose point stands on a globe. All is drawn on a 100-unit square, within 46 units of its centre.
const BUBBLE =
  'M30 13h40a10 10 0 0 1 10 10v18a10 10 0 0 1-10 10H59l-7.4 11a2 2 0 0 1-3.2 0L41 51H30a10 10 0 0 1-10-10V23a10 10 0 0 1 10-10z';
const HEADLINE = 'M32 26.5h36M32 37.5h22';
const GLOBE = `<circle cx="50" cy="61" r="31"/><ellipse cx="50" cy="61" rx="15" ry="31"/><path d="M22 73h56"/>`;

/** The gaps are cut out with masks, not painted, because Android tints some icons by their transparency alone. */
const mark = ({ bubble, globe = bubble, scale }) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -53)" stroke-linecap="round" stroke-linejoin="round">
    <mask id="aroundBubble" maskUnits="userSpaceOnUse" x="0" y="0" width="100" height="100">
      <rect width="100" height="100" fill="white"/><path d="${BUBBLE}" stroke="black" stroke-width="7"/>
    </mask>
    <mask id="aroundHeadline">
      <rect width="100" height="100" fill="white"/><path d="${HEADLINE}" stroke="black" stroke-width="5.5"/>
    </mask>
    <g mask="url(#aroundBubble)" fill="none" stroke="${globe}" stroke-width="4">${GLOBE}</g>
    <path mask="url(#aroundHeadline)" d="${BUBBLE}" fill="${bubble}"/>
  </g>`;

const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${BROWN}"/>`;
const onBrown = (scale) => mark({ bubble: WHITE, globe: '#E6D5C8', scale });

// Android masks adaptive icons and splash images to a circle of about 61% of their width.
const ANDROID_SAFE_SCALE = 0.6;

const IMAGES = [
  { name: 'icon', size: 1024, drawing: tile(0) + onBrown(0.86) },
  { name: 'favicon', size: 96, drawing: tile(22) + onBrown(0.95) },
  { name: 'adaptive-icon', size: 1024, drawing: onBrown(ANDROID_SAFE_SCALE) },
  { name: 'monochrome-icon', size: 1024, drawing: mark({ bubble: WHITE, scale: ANDROID_SAFE_SCALE }) },
  { name: 'notification-icon', size: 96, drawing: mark({ bubble: WHITE, scale: 1.12 }) },
  { name: 'splash', size: 1024, drawing: mark({ bubble: BROWN, scale: ANDROID_SAFE_SCALE }) },
  { name: 'splash-dark', size: 1024, drawing: mark({ bubble: SAND, scale: ANDROID_SAFE_SCALE }) },
];

const browser = await launchBrowser();
try {
  const page = await browser.newPage();
  for (const { name, size, drawing } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`);
    await page.screenshot({ path: path.join(PROJECT_ROOT, 'assets', `${name}.png`), omitBackground: true });
    console.log(`Wrote assets/${name}.png`);
  }
} finally {
  await browser.close();
}
