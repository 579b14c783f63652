/** Renders the launcher, notification and store icons from the SVG sources in assets/brand. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import type { Sharp } from 'sharp';

const MARK_PATH = 'assets/brand/mark.svg';
const BACKGROUND_PATH = 'assets/brand/background.svg';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ICON_DIRECTORY = 'ios/Teichaku/Images.xcassets/AppIcon.appiconset';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** The width of the mark as a fraction of the canvas. */
const MARK_RATIOS = {
  square: 0.62,
  // Keeps the corners of the mark inside the 66 dp safe circle of the 108 dp canvas.
  adaptive: 0.39,
  notification: 0.86,
};

async function renderMark(size: number, markRatio: number): Promise<Buffer> {
  const margin = Math.round((size * (1 - markRatio)) / 2);
  return sharp(MARK_PATH)
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .toBuffer();
}

/** Android tints these icons and reads only their alpha channel. */
async function renderWhiteMark(size: number, markRatio: number): Promise<Sharp> {
  return sharp(await renderMark(size, markRatio)).linear([0, 0, 0], [255, 255, 255]);
}

async function renderSquareIcon(size: number): Promise<Buffer> {
  const mark = await renderMark(size, MARK_RATIOS.square);
  return sharp(BACKGROUND_PATH)
    .resize(size)
    .composite([{ input: mark }])
    .toBuffer();
}

/** Android 7 launchers apply no mask, so the icon includes its own. */
async function renderLegacyIcon(size: number): Promise<Sharp> {
  const mask = `<svg width="${size}" height="${size}" viewBox="0 0 48 48"><rect x="2" y="2" width="44" height="44" rx="10"/></svg>`;
  return sharp(await renderSquareIcon(size)).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeAndroidIcons(density: string, scale: number): Promise<void> {
  const adaptiveSize = 108 * scale;
  const imagesByPath = {
    [`mipmap-${density}/ic_launcher`]: await renderLegacyIcon(48 * scale),
    [`mipmap-${density}/ic_launcher_background`]: sharp(BACKGROUND_PATH).resize(adaptiveSize),
    [`mipmap-${density}/ic_launcher_foreground`]: sharp(
      await renderMark(adaptiveSize, MARK_RATIOS.adaptive),
    ),
    [`mipmap-${density}/ic_launcher_monochrome`]: await renderWhiteMark(
      adaptiveSize,
      MARK_RATIOS.adaptive,
    ),
    [`drawable-${density}/ic_notification`]: await renderWhiteMark(
      24 * scale,
      MARK_RATIOS.notification,
    ),
  };
  for (const [resourcePath, image] of Object.entries(imagesByPath)) {
    await writePng(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}.png`, image);
  }
}

async function writeIosIcons(): Promise<void> {
  const mark = await renderMark(1024, MARK_RATIOS.square);
  // App Store Connect rejects a default icon that has an alpha channel.
  const defaultIcon = sharp(await renderSquareIcon(1024)).removeAlpha();
  await writePng(`${IOS_ICON_DIRECTORY}/icon.png`, defaultIcon);
  await writePng(`${IOS_ICON_DIRECTORY}/icon-dark.png`, sharp(mark));
  await writePng(`${IOS_ICON_DIRECTORY}/icon-tinted.png`, sharp(mark).flatten().grayscale());
}

async function buildIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidIcons(density, scale);
  }
  await writeIosIcons();
  await writePng('assets/brand/store-icon.png', sharp(await renderSquareIcon(512)));
}

void buildIcons();
