import Papa from 'papaparse';
import type {CsvLayout} from './csvColumns';

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

/** Receives the completed fraction. Parsing continues when the returned promise resolves. */
export type ChunkListener = (fraction: number) => Promise<void>;

// About 200 rows, which take a few milliseconds on a phone.
const CHUNK_LENGTH = 16_384;

function countLines(cells: string[]): number {
  const text = cells.join('');
  return text.includes('\n') ? text.split('\n').length : 1;
}

/**
 * Passes each row of `text`, from the header on, to `onRow`. Resolves to `null`, or to the line
 * number of an unbalanced quotation mark, after which the row boundaries are unknown.
 */
export function readCsvRows(
  text: string,
  {delimiter, headerOffset, headerLineNumber}: CsvLayout,
  onRow: (row: CsvRow) => void,
  onChunk?: ChunkListener,
): Promise<number | null> {
  const tableText = text.slice(headerOffset);
  let lineNumber = headerLineNumber;
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(tableText, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: ({data, errors, meta}: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        for (const [rowIndex, cells] of data.entries()) {
          if (errors[0]?.row === rowIndex) {
            resolve(lineNumber);
            return;
          }
          onRow({lineNumber, cells});
          lineNumber += countLines(cells);
        }
        Promise.resolve(onChunk?.(meta.cursor / tableText.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(null),
    });
  });
}
