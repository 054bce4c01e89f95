import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {yieldToEventLoop} from '../../domain/common/batches';
import type {ProgressListener} from '../AppServices';

// File content crosses to native code as base64. Converting a chunk of this many characters
// blocks Hermes for less than a frame. A multiple of 4 keeps base64 groups whole.
const CHUNK_LENGTH = 32_768;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Passes `text` to `writeChunk` as consecutive chunks of base64-encoded UTF-8. */
export async function encodeInChunks(
  text: string,
  writeChunk: (base64: string) => Promise<void>,
  onProgress?: ProgressListener,
): Promise<void> {
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(endIndex - 1))) {
      endIndex--;
    }
    await writeChunk(toBase64(utf8fromStringLoose(text.slice(startIndex, endIndex))));
    onProgress?.(Math.min(endIndex / text.length, 1));
    startIndex = endIndex;
  }
}

/** Decodes `base64`, yielding to the event loop after each chunk. */
export async function decodeInChunks(
  base64: string,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let byteCount = 0;
  for (let startIndex = 0; startIndex < base64.length; startIndex += CHUNK_LENGTH) {
    const endIndex = startIndex + CHUNK_LENGTH;
    const chunk = fromBase64(base64.slice(startIndex, endIndex));
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
    onProgress?.(Math.min(endIndex / base64.length, 1));
    await yieldToEventLoop();
  }
  return bytes.subarray(0, byteCount);
}
