// Renders src/theme/app_icon.json into the icon files of both phone projects.
import {createRequire} from 'node:module';
import sharp from 'sharp';

const appIcon = createRequire(import.meta.url)('../src/theme/app_icon.json');

const IOS_DIRECTORY = 'ios/Yohashira/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
// Keeps the tiles inside the 66 of 108 dp that every launcher mask shows.
const ADAPTIVE_MARGIN = 35;

function buildSvg({
  cornerRadius = 0,
  margin = 0,
  background = appIcon.background,
}) {
  const {size, tile, tiles} = appIcon;
  const rectangles = tiles.map(
    ({x, y, fill}) =>
      `<rect x="${x}" y="${y}" width="${tile.width}" height="${tile.height}" rx="${tile.rx}" fill="${fill}"/>`,
  );
  const viewSize = size + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${viewSize} ${viewSize}">
    <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>${rectangles.join('')}
  </svg>`;
}

function renderImage(svg, pixelSize) {
  return sharp(Buffer.from(svg)).resize(pixelSize);
}

const roundedSvg = buildSvg({cornerRadius: appIcon.cornerRadius});
const foregroundSvg = buildSvg({margin: ADAPTIVE_MARGIN, background: 'none'});

// The App Store refuses an icon with an alpha channel.
await renderImage(buildSvg({}), 1024)
  .removeAlpha()
  .toFile(`${IOS_DIRECTORY}/AppIcon.appiconset/icon.png`);
for (const scale of [2, 3]) {
  await renderImage(roundedSvg, 88 * scale).toFile(
    `${IOS_DIRECTORY}/LaunchMark.imageset/mark@${scale}x.png`,
  );
}
for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
  const outputDirectory = `android/app/src/main/res/mipmap-${density}`;
  await renderImage(roundedSvg, 48 * scale).toFile(
    `${outputDirectory}/ic_launcher.png`,
  );
  await renderImage(foregroundSvg, 108 * scale).toFile(
    `${outputDirectory}/ic_launcher_foreground.png`,
  );
}
