// Writes the Android and iOS launcher icons from assets/icon/torifuda.svg.
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const BACKGROUND_COLOR = '#14784C';
const TRANSPARENT = '#00000000';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_DIRECTORY = 'ios/Hayatori/Images.xcassets/AppIcon.appiconset';
const IOS_ICONS = [
  { idiom: 'iphone', pointSizes: [20, 29, 40, 60], scales: [2, 3] },
  { idiom: 'ipad', pointSizes: [20, 29, 40, 76], scales: [1, 2] },
  { idiom: 'ipad', pointSizes: [83.5], scales: [2] },
  { idiom: 'ios-marketing', pointSizes: [1024], scales: [1] },
];

function renderArtwork(pixelSize) {
  return sharp('assets/icon/torifuda.svg').resize(pixelSize);
}

function renderOpaqueIcon(pixelSize) {
  return renderArtwork(pixelSize).flatten({ background: BACKGROUND_COLOR });
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
  await renderOpaqueIcon(48 * scale).toFile(`${outputDirectory}/ic_launcher.png`);
  // An adaptive layer measures 108 dp, of which launchers show the central 72.
  const margin = 18 * scale;
  await renderArtwork(72 * scale)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .toFile(`${outputDirectory}/ic_launcher_foreground.png`);
}

const images = [];
for (const { idiom, pointSizes, scales } of IOS_ICONS) {
  for (const pointSize of pointSizes) {
    for (const scale of scales) {
      const filename = `icon-${pointSize * scale}.png`;
      await renderOpaqueIcon(pointSize * scale).toFile(`${IOS_DIRECTORY}/${filename}`);
      images.push({ filename, idiom, scale: `${scale}x`, size: `${pointSize}x${pointSize}` });
    }
  }
}
const catalog = { images, info: { author: 'xcode', version: 1 } };
await writeFile(`${IOS_DIRECTORY}/Contents.json`, `${JSON.stringify(catalog, null, 2)}\n`);
