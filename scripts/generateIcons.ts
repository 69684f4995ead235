/** Renders both platforms' app icons and launch logos from `src/assets/icon.svg`. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const projectDirectory = path.join(__dirname, '..');
const IOS_ASSETS = 'ios/Trivalve/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_LAYER_SIZE_DP = 108;
const LAUNCH_LOGO_SIZE_DP = 120;

const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layers. */
const ADAPTIVE_LAYER_CSS = 'svg { overflow: visible; scale: calc(72 / 108) }';

const VARIANT_CSS = {
  square: '',
  rounded: 'svg { border-radius: 22.5% }',
  adaptiveBackground: `${ADAPTIVE_LAYER_CSS} #foreground { display: none }`,
  adaptiveForeground: `${ADAPTIVE_LAYER_CSS} #background { display: none }`,
};

type IconFile = {
  filePath: string;
  sizePx: number;
  variant: keyof typeof VARIANT_CSS;
};

const ICON_FILES: IconFile[] = [
  {
    filePath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    variant: 'square',
  },
  ...[2, 3].map((scale): IconFile => ({
    filePath: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    sizePx: LAUNCH_LOGO_SIZE_DP * scale,
    variant: 'rounded',
  })),
  {
    filePath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    sizePx: LAUNCH_LOGO_SIZE_DP * ANDROID_DENSITIES.xxxhdpi,
    variant: 'rounded',
  },
  ...Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, scale]): IconFile[] => [
      {
        filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        sizePx: LEGACY_ICON_SIZE_DP * scale,
        variant: 'rounded',
      },
      {
        filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_background.png`,
        sizePx: ADAPTIVE_LAYER_SIZE_DP * scale,
        variant: 'adaptiveBackground',
      },
      {
        filePath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
        sizePx: ADAPTIVE_LAYER_SIZE_DP * scale,
        variant: 'adaptiveForeground',
      },
    ],
  ),
];

const generateIcons = async (): Promise<void> => {
  const svg = readFileSync(
    path.join(projectDirectory, 'src/assets/icon.svg'),
    'utf8',
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const { filePath, sizePx, variant } of ICON_FILES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${VARIANT_CSS[variant]}</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(projectDirectory, filePath),
      // The App Store rejects an icon that has an alpha channel.
      omitBackground: variant !== 'square',
    });
  }
  await browser.close();
  console.log(`Wrote ${ICON_FILES.length} images`);
};

generateIcons();
