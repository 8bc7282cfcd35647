import { chromium } from '@playwright/test';
import { lightColors } from '../src/ui/theme/colors';
import { getLaunchOptions } from './chromium';

const SIZE = 1024;
const { heroStart, heroEnd, heroAccent, heroText } = lightColors;

const BACKGROUND = `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="${heroStart}"/><stop offset="1" stop-color="${heroEnd}"/>
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#hero)"/>`;

/** Linked nodes that trace an N. */
function drawMark(scale: number): string {
  return `
    <g transform="scale(${scale})" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-20 -21H20M-20 21H20" stroke="${heroText}" stroke-opacity=".3" stroke-width="1.6"/>
      <path d="M-20 21V-21L20 21V-21" fill="none" stroke="${heroText}" stroke-width="4.4"/>
      <g fill="${heroText}">
        <circle cx="-20" cy="21" r="7"/><circle cx="-20" cy="-21" r="7"/><circle cx="20" cy="21" r="7"/>
      </g>
      <circle cx="20" cy="-21" r="8.5" fill="${heroAccent}"/>
    </g>`;
}

// Android masks adaptive and splash icons to a circle, so their mark is smaller.
const IMAGES = {
  icon: BACKGROUND + drawMark(1),
  'icon-background': BACKGROUND,
  'splash-icon': drawMark(0.7),
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="-50 -50 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
