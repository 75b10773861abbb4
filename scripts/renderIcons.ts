// Renders the icon and splash PNGs that app.json names from assets/logo.svg.
import { readFileSync } from 'node:fs';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

import { launchChromium } from './launchChromium';

type ImageSpec = {
  fileName: string;
  backgroundColor: string;
  fillColors: { left: string; right: string };
  /** Width of the logo's view box, as a fraction of the image's width. */
  logoScale: number;
};

const IMAGE_SIZE_PX = 1024;
const ICON_SCALE = 2 / 3;
// An Android launcher shows the central 72 dp of an adaptive icon's 108 dp layer.
const ADAPTIVE_ICON_SCALE = ICON_SCALE * (72 / 108);

const DARK_FILL_COLORS = { left: DARK_COLORS.onSurface, right: DARK_COLORS.primary };
const LIGHT_FILL_COLORS = { left: LIGHT_COLORS.onSurface, right: LIGHT_COLORS.primary };

const IMAGE_SPECS: ImageSpec[] = [
  {
    fileName: 'icon.png',
    backgroundColor: DARK_COLORS.appBar,
    fillColors: DARK_FILL_COLORS,
    logoScale: ICON_SCALE,
  },
  {
    fileName: 'ios-icon-dark.png',
    backgroundColor: 'transparent',
    fillColors: DARK_FILL_COLORS,
    logoScale: ICON_SCALE,
  },
  {
    fileName: 'ios-icon-tinted.png',
    backgroundColor: '#000000',
    fillColors: { left: '#FFFFFF', right: '#B3B3B3' },
    logoScale: ICON_SCALE,
  },
  {
    fileName: 'android-icon-foreground.png',
    backgroundColor: 'transparent',
    fillColors: DARK_FILL_COLORS,
    logoScale: ADAPTIVE_ICON_SCALE,
  },
  {
    fileName: 'android-icon-monochrome.png',
    backgroundColor: 'transparent',
    fillColors: { left: '#FFFFFF', right: '#FFFFFF' },
    logoScale: ADAPTIVE_ICON_SCALE,
  },
  {
    fileName: 'splash-light.png',
    backgroundColor: 'transparent',
    fillColors: LIGHT_FILL_COLORS,
    logoScale: 1,
  },
  {
    fileName: 'splash-dark.png',
    backgroundColor: 'transparent',
    fillColors: DARK_FILL_COLORS,
    logoScale: 1,
  },
];

function buildHtml(logoSvg: string, { backgroundColor, fillColors, logoScale }: ImageSpec): string {
  return `<!doctype html>
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${backgroundColor}; }
      svg { width: ${logoScale * IMAGE_SIZE_PX}px; }
      #left { fill: ${fillColors.left}; }
      #right { fill: ${fillColors.right}; }
    </style>
    ${logoSvg}`;
}

async function renderImages(): Promise<void> {
  const logoSvg = readFileSync('assets/logo.svg', 'utf8');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
    for (const imageSpec of IMAGE_SPECS) {
      await page.setContent(buildHtml(logoSvg, imageSpec));
      await page.screenshot({ path: `assets/${imageSpec.fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderImages();
