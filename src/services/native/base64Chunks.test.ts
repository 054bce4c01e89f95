import {decodeInChunks, encodeInChunks} from './base64Chunks';

async function encodeToBuffer(text: string, onProgress?: (fraction: number) => void) {
  const chunks: Buffer[] = [];
  await encodeInChunks(
    text,
    async base64 => {
      chunks.push(Buffer.from(base64, 'base64'));
    },
    onProgress,
  );
  return Buffer.concat(chunks);
}

describe('encodeInChunks', () => {
  it.each([0, 1])('keeps surrogate pairs whole that start at offset %i', async offset => {
    const text = 'a'.repeat(offset) + '🎲'.repeat(40_000);

    expect((await encodeToBuffer(text)).equals(Buffer.from(text))).toBe(true);
  });

  it('replaces a lone surrogate with U+FFFD', async () => {
    expect((await encodeToBuffer('a\ud83c')).toString()).toBe('a\ufffd');
  });

  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();

    await encodeToBuffer('a'.repeat(40_960), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });
});

describe('decodeInChunks', () => {
  it.each([0, 1, 24_575, 24_576, 24_577, 100_000])('decodes %i bytes', async byteCount => {
    const content = Buffer.from(Array.from({length: byteCount}, (_, index) => index % 251));

    expect(content.equals(await decodeInChunks(content.toString('base64')))).toBe(true);
  });

  it('reports progress after each chunk', async () => {
    const onProgress = jest.fn();

    await decodeInChunks('A'.repeat(40_960), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
  });

  it('lets a timer run before it finishes', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);

    await decodeInChunks('A'.repeat(40_960));

    expect(onTimer).toHaveBeenCalled();
  });
});
