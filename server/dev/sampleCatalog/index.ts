import {mkdir, readdir} from 'node:fs/promises';
import path from 'node:path';
import type {Card} from '../../src/cards/card.js';
import {readSamplePrintings} from './printings.js';

// Node's thread pool has 4 threads. One stays free for the server's DNS, file and gzip calls.
const RENDER_CONCURRENCY = 3;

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
  const pendingImages = missingImages.values();
  await Promise.all(
    Array.from({length: RENDER_CONCURRENCY}, async () => {
      for (const {printing, fileName} of pendingImages) {
        await writeCardImage(printing, path.join(outputDirectory, fileName));
      }
    }),
  );
}
