import {getSizeLimitMessage} from './importLimits';

it('accepts a file at the limit', () => {
  expect(getSizeLimitMessage('deck', 102_400)).toBeNull();
});

it.each([
  ['deck', 102_401, 'This file is too large. A deck list can be up to 100 KB.'],
  ['collection', 10_485_761, 'This file is too large. A collection file can be up to 10 MB.'],
  ['backup', 52_428_801, 'This file is too large. A backup can be up to 50 MB.'],
] as const)('names the limit of a %s file one byte over it', (fileType, byteCount, expected) => {
  expect(getSizeLimitMessage(fileType, byteCount)).toBe(expected);
});
