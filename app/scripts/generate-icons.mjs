// Renders the launcher icons of both platforms from the brand mark.
import path from 'node:path';

import sharp from 'sharp';

const BACKGROUND_COLOR = '#FFE9D4';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const appDirectory = path.dirname(import.meta.dirname);
const colorMarkPath = path.join(appDirectory, '../brand/drawings/mark.svg');
const monochromeMarkPath = path.join(import.meta.dirname, 'mark-monochrome.svg');

// Sizes are in dp. An adaptive layer is 108 dp, of which launchers always show the central 66.
const ANDROID_ICONS = {
  ic_launcher: { size: 48, markSize: 36, fill: BACKGROUND_COLOR, cornerRadius: 10 },
  ic_launcher_round: { size: 48, markSize: 32, fill: BACKGROUND_COLOR, cornerRadius: 24 },
  ic_launcher_foreground: { size: 108, markSize: 52 },
  ic_launcher_monochrome: { size: 108, markSize: 48, markPath: monochromeMarkPath },
};
const IOS_ICON = { size: 1024, markSize: 740, fill: BACKGROUND_COLOR };

async function renderIcon(icon, scale) {
  const { size, markSize, fill = 'none', cornerRadius = 0, markPath = colorMarkPath } = icon;
  const background = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size * scale}" height="${size * scale}">
      <rect width="100%" height="100%" rx="${cornerRadius * scale}" fill="${fill}"/>
    </svg>`;
  const mark = await sharp(markPath)
    .resize(markSize * scale)
    .toBuffer();
  return sharp(Buffer.from(background))
    .composite([{ input: mark }])
    .toBuffer();
}

for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
  const outputDirectory = path.join(appDirectory, `android/app/src/main/res/mipmap-${density}`);
  for (const [name, icon] of Object.entries(ANDROID_ICONS)) {
    await sharp(await renderIcon(icon, scale)).toFile(path.join(outputDirectory, `${name}.png`));
  }
}

// App Store Connect rejects an icon that has an alpha channel.
await sharp(await renderIcon(IOS_ICON, 1))
  .removeAlpha()
  .toFile(path.join(appDirectory, 'ios/Punnet/Images.xcassets/AppIcon.appiconset/AppIcon.png'));
