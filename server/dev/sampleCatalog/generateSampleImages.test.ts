import {mkdtemp, readdir, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {describe, expect, it, onTestFinished} from 'vitest';
import {buildSampleCards, generateSampleImages} from './index.js';

const cards = buildSampleCards();

/** Creates a directory with a stub image for every card but `missingId`, so one image renders. */
async function createOutputDirectory(missingId: string) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sample-images-'));
  onTestFinished(() => rm(outputDirectory, {recursive: true}));
  for (const {id} of cards.filter(card => card.id !== missingId)) {
    await writeFile(path.join(outputDirectory, `${id}.webp`), 'existing');
  }
  return outputDirectory;
}

describe('generateSampleImages', () => {
  it.each([
    ['a Unit in portrait', 'ogn-001', 620, 866],
    ['a Battlefield in landscape', 'ogn-076', 866, 620],
    ['a Legend at a higher resolution', 'ogn-066', 1116, 1559],
  ])('writes %s', async (_description, id, width, height) => {
    const outputDirectory = await createOutputDirectory(id);

    await generateSampleImages(outputDirectory);

    const image = await readFile(path.join(outputDirectory, `${id}.webp`));
    expect(await sharp(image).metadata()).toMatchObject({format: 'webp', width, height});
  });

  it('keeps an existing image', async () => {
    const outputDirectory = await createOutputDirectory('ogn-001');

    await generateSampleImages(outputDirectory);

    expect(await readFile(path.join(outputDirectory, 'ogn-002.webp'), 'utf8')).toBe('existing');
  });

  it('leaves exactly one file per card', async () => {
    const outputDirectory = await createOutputDirectory('ogn-001');

    await generateSampleImages(outputDirectory);

    expect(await readdir(outputDirectory)).toHaveLength(cards.length);
  });

  it('renders an image whose write was interrupted', async () => {
    const outputDirectory = await createOutputDirectory('ogn-001');
    await writeFile(path.join(outputDirectory, 'ogn-001.webp.1.tmp'), 'partial');

    await generateSampleImages(outputDirectory);

    const image = await readFile(path.join(outputDirectory, 'ogn-001.webp'));
    expect((await sharp(image).metadata()).format).toBe('webp');
  });
});
