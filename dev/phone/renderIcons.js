// Renders the icons and launch images of both projects from assets/brand/.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');
const IOS_DIRECTORY = 'ios/Spritzfolk/Images.xcassets';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const BACKGROUND_COLOR = '#00726C';

// Sides, in SVG units, of the canvas and of two centred squares on it.
const CANVAS_UNITS = 108;
const ICON_UNITS = 72;
const BOTTLE_UNITS = 58;
const PIXELS_PER_UNIT = 16;

const LAUNCH_LOGO_POINTS = 128;
const ANDROID_SPLASH_POINTS = 288;

function renderSvg(name, cropUnits, sizePx) {
  const offset = ((CANVAS_UNITS - cropUnits) / 2) * PIXELS_PER_UNIT;
  const side = cropUnits * PIXELS_PER_UNIT;
  // At 72 DPI, one SVG unit is one pixel.
  return sharp(path.join(REPOSITORY_ROOT, `assets/brand/${name}.svg`), {
    density: 72 * PIXELS_PER_UNIT,
  })
    .extract({left: offset, top: offset, width: side, height: side})
    .resize(sizePx);
}

// The App Store rejects an icon that has an alpha channel.
function renderSquareIcon(sizePx) {
  return renderSvg('bottle', ICON_UNITS, sizePx).flatten({
    background: BACKGROUND_COLOR,
  });
}

function renderRoundIcon(diameterPx, sizePx = diameterPx) {
  const margin = (sizePx - diameterPx) / 2;
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="${diameterPx / 2}"/></svg>`;
  return renderSquareIcon(diameterPx)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: BACKGROUND_COLOR,
    })
    .composite([{input: Buffer.from(mask), blend: 'dest-in'}]);
}

async function writePng(relativePath, image) {
  const outputPath = path.join(REPOSITORY_ROOT, `${relativePath}.png`);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await image.toFile(outputPath);
}

await writePng(
  `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon`,
  renderSquareIcon(1024),
);
for (const scale of [2, 3]) {
  await writePng(
    `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x`,
    renderRoundIcon(LAUNCH_LOGO_POINTS * scale),
  );
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const imagesByPath = {
    [`mipmap-${density}/ic_launcher`]: renderRoundIcon(48 * scale),
    [`mipmap-${density}/ic_launcher_foreground`]: renderSvg(
      'bottle',
      CANVAS_UNITS,
      108 * scale,
    ),
    [`mipmap-${density}/ic_launcher_monochrome`]: renderSvg(
      'bottle-silhouette',
      CANVAS_UNITS,
      108 * scale,
    ),
    [`drawable-${density}/ic_notification`]: renderSvg(
      'bottle-silhouette',
      BOTTLE_UNITS,
      24 * scale,
    ),
    [`drawable-${density}/launch_logo`]: renderRoundIcon(
      LAUNCH_LOGO_POINTS * scale,
      ANDROID_SPLASH_POINTS * scale,
    ),
  };
  for (const [resourcePath, image] of Object.entries(imagesByPath)) {
    await writePng(`${ANDROID_DIRECTORY}/${resourcePath}`, image);
  }
}
