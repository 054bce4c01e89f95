const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

const IMPORT_LIMITS = {
  deck: {maxByteCount: 100 * KILOBYTE, sizeLabel: '100 KB', fileLabel: 'A deck list'},
  collection: {maxByteCount: 10 * MEGABYTE, sizeLabel: '10 MB', fileLabel: 'A collection file'},
  backup: {maxByteCount: 50 * MEGABYTE, sizeLabel: '50 MB', fileLabel: 'A backup'},
};

export type ImportFileType = keyof typeof IMPORT_LIMITS;

/** The message that refuses a file of `byteCount` bytes, or `null` when it is within the limit. */
export function getSizeLimitMessage(
  fileType: ImportFileType,
  byteCount: number,
  sourceLabel = 'file',
): string | null {
  const {maxByteCount, sizeLabel, fileLabel} = IMPORT_LIMITS[fileType];
  return byteCount > maxByteCount
    ? `This ${sourceLabel} is too large. ${fileLabel} can be up to ${sizeLabel}.`
    : null;
}
