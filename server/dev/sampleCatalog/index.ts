import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import type {Card} from '../../src/cards/card.js';
import {readSamplePrintings} from './printings.js';

export function buildSampleCards(): Card[] {
  return readSamplePrintings().map(({card}) => card);
}

/** Writes `<card id>.webp` for each sample card that has no image in `outputDirectory`. */
export async function generateSampleImages(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, {recursive: true});
  const existingFileNames = new Set(await readdir(outputDirectory));
  const missingImages = readSamplePrintings()
    .map(printing => ({printing, fileName: `${printing.card.id}.webp`}))
    .filter(({fileName}) => !existingFileNames.has(fileName));
  if (missingImages.length === 0) {
    return;
  }
  // The renderer loads fonts and 6 MB of icons, which only the first start needs.
  const {writeCardImage} = await import('./art/writeCardImage.js');
  await Promise.all(
    missingImages.map(({printing, fileName}) =>
      writeCardImage(printing, path.join(outputDirectory, fileName)),
    ),
  );
}
