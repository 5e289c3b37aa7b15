/** Renders the app icons and launch images of both phone projects from assets/icon.svg. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { runCommand } from './runCommand';

const SOURCE_PATH = 'assets/icon.svg';
const IOS_ASSET_DIRECTORY = 'ios/Corklight/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';

/** The source without the bleed that Android's launchers crop. */
const VISIBLE_REGION = { left: 256, top: 256, width: 1024, height: 1024 };

const IOS_ICON_SIZES_PX = [40, 58, 60, 80, 87, 120, 180, 1024];
const IOS_LAUNCH_IMAGE_SIZE_PT = 200;
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ANDROID_LEGACY_ICON_SIZE_DP = 48;
const ANDROID_ADAPTIVE_ICON_SIZE_DP = 108;

/** `hiddenLayers` is a CSS selector. */
function renderSource(hiddenLayers?: string): Sharp {
  const stylesheet = hiddenLayers && `${hiddenLayers} { display: none }`;
  return sharp(SOURCE_PATH, { svg: { stylesheet } });
}

function renderIcon(size: number, hiddenLayers?: string): Sharp {
  return renderSource(hiddenLayers).extract(VISIBLE_REGION).resize(size);
}

function renderRoundIcon(size: number): Sharp {
  const mask = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return renderIcon(size).composite([{ input: Buffer.from(mask), blend: 'dest-in' }]);
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
  for (const size of IOS_ICON_SIZES_PX) {
    // App Store Connect rejects an icon that has an alpha channel.
    const icon = renderIcon(size).removeAlpha();
    await writePng(icon, `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/icon-${size}.png`);
  }
  for (const scale of [2, 3]) {
    const logo = renderIcon(IOS_LAUNCH_IMAGE_SIZE_PT * scale, '#background');
    await writePng(logo, `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/logo-${scale}x.png`);
  }
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    const layerSize = ANDROID_ADAPTIVE_ICON_SIZE_DP * scale;
    const images = {
      ic_launcher: renderRoundIcon(ANDROID_LEGACY_ICON_SIZE_DP * scale),
      ic_launcher_background: renderSource('#lighting, #candle').resize(layerSize),
      ic_launcher_foreground: renderSource('#background').resize(layerSize),
      // Themed icons use only the alpha channel.
      ic_launcher_monochrome: renderSource('#background, #lighting').resize(layerSize),
    };
    for (const [name, image] of Object.entries(images)) {
      await writePng(image, `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`);
    }
  }
}

runCommand(async () => {
  await writeIosImages();
  await writeAndroidImages();
});
