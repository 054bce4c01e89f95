import {randomUUID} from 'node:crypto';
import {renameSync, writeFileSync} from 'node:fs';
import sharp from 'sharp';
import type {SamplePrinting} from '../printings.js';
import {drawCard} from './card.js';

// The app enlarges a Legend's art to a whole player frame; other cards are shown at card size.
const LEGEND_DPI = 108;
const DEFAULT_DPI = 60;

export async function writeCardImage(printing: SamplePrinting, filePath: string): Promise<void> {
  const density = printing.card.type === 'Legend' ? LEGEND_DPI : DEFAULT_DPI;
  const image = await sharp(Buffer.from(drawCard(printing)), {density})
    .removeAlpha()
    .webp({quality: 86, effort: 1})
    .toBuffer();
  // The rename is atomic, so an interrupted run leaves no partial image. Asynchronous calls would
  // wait in the thread pool behind every pending render, and that run would keep nothing.
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  writeFileSync(temporaryPath, image);
  renameSync(temporaryPath, filePath);
}
