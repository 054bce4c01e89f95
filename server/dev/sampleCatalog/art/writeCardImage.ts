import {randomUUID} from 'node:crypto';
import {rename} from 'node:fs/promises';
import sharp from 'sharp';
import type {SamplePrinting} from '../printings.js';
import {drawCard} from './card.js';

// The app enlarges a Legend's art to a whole player frame; other cards are shown at card size.
const LEGEND_DPI = 108;
const DEFAULT_DPI = 60;

export async function writeCardImage(printing: SamplePrinting, filePath: string): Promise<void> {
  const density = printing.card.type === 'Legend' ? LEGEND_DPI : DEFAULT_DPI;
  // The rename is atomic, so an interrupted run leaves no partial image at `filePath`.
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await sharp(Buffer.from(drawCard(printing)), {density})
    .removeAlpha()
    .webp({quality: 86, effort: 1})
    .toFile(temporaryPath);
  await rename(temporaryPath, filePath);
}
