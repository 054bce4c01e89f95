import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

type Layer = 'background' | 'foreground' | 'monochrome';

interface IconImage {
  outputPath: string;
  pixelSize: number;
  layers: Layer[];
  /** The side of the centered square that is rendered, in the units of the 108-unit layers. */
  cropSize: number;
  cornerRadius?: number;
  /** Removes the alpha channel, which the App Store refuses. */
  isOpaque?: boolean;
}

const LAYER_SIZE = 108;
const VISIBLE_SIZE = 76;
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Runetally/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ADAPTIVE_LAYERS: Layer[] = ['background', 'foreground', 'monochrome'];
const LAUNCH_LOGO_SIZE = 288;

function listAndroidImages(): IconImage[] {
  const launcherImages = Object.entries(ANDROID_DENSITIES).flatMap(
    ([density, scale]): IconImage[] => [
      ...ADAPTIVE_LAYERS.map(layer => ({
        outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
        pixelSize: LAYER_SIZE * scale,
        layers: [layer],
        cropSize: LAYER_SIZE,
      })),
      {
        outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
        pixelSize: 48 * scale,
        layers: ['background', 'foreground'],
        cropSize: VISIBLE_SIZE,
        cornerRadius: 16,
      },
    ],
  );
  return [
    ...launcherImages,
    describeLaunchLogo(`${ANDROID_RESOURCES}/drawable-xxhdpi/launch_logo.png`, 3),
  ];
}

function listIosImages(): IconImage[] {
  const appIcon = {pixelSize: 1024, cropSize: VISIBLE_SIZE};
  const directory = `${IOS_ASSETS}/AppIcon.appiconset`;
  return [
    {
      ...appIcon,
      outputPath: `${directory}/icon.png`,
      layers: ['background', 'foreground'],
      isOpaque: true,
    },
    {...appIcon, outputPath: `${directory}/icon-dark.png`, layers: ['foreground']},
    {
      ...appIcon,
      outputPath: `${directory}/icon-tinted.png`,
      layers: ['monochrome'],
      isOpaque: true,
    },
    ...[2, 3].map(scale =>
      describeLaunchLogo(`${IOS_ASSETS}/LaunchLogo.imageset/launch-logo@${scale}x.png`, scale),
    ),
  ];
}

function describeLaunchLogo(outputPath: string, scale: number): IconImage {
  return {
    outputPath,
    pixelSize: LAUNCH_LOGO_SIZE * scale,
    layers: ['foreground'],
    cropSize: LAYER_SIZE,
  };
}

const ABOUT_SCREEN_IMAGE: IconImage = {
  outputPath: 'assets/icon/about.png',
  pixelSize: 264,
  layers: ['background', 'foreground'],
  cropSize: VISIBLE_SIZE,
};

function composeSvg({layers, pixelSize, cropSize, cornerRadius = 0}: IconImage): string {
  const offset = (LAYER_SIZE - cropSize) / 2;
  const content = layers.map(layer => readFileSync(`assets/icon/${layer}.svg`, 'utf8')).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${offset} ${offset} ${cropSize} ${cropSize}">
    <clipPath id="corners">
      <rect x="${offset}" y="${offset}" width="${cropSize}" height="${cropSize}" rx="${cornerRadius}"/>
    </clipPath>
    <g clip-path="url(#corners)">${content}</g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const image of [...listAndroidImages(), ...listIosImages(), ABOUT_SCREEN_IMAGE]) {
    mkdirSync(path.dirname(image.outputPath), {recursive: true});
    await sharp(Buffer.from(composeSvg(image)))
      .flatten(image.isOpaque ?? false)
      .png({compressionLevel: 9})
      .toFile(image.outputPath);
    console.log(image.outputPath);
  }
}

void renderIcons();
