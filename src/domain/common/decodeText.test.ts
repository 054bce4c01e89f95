import {decodeText} from './decodeText';

it('drops the BOM of UTF-8', () => {
  expect(decodeText(Uint8Array.from([0xef, 0xbb, 0xbf, 0x41]))).toBe('A');
});

it('decodes UTF-16 with a BOM', () => {
  expect(decodeText(Uint8Array.from([0xff, 0xfe, 0xe9, 0x00]))).toBe('é');
});

it('replaces a byte that is not valid UTF-8', () => {
  expect(decodeText(Uint8Array.from([0x41, 0x92]))).toBe('A\uFFFD');
});
