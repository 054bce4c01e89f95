import Papa from 'papaparse';

const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

/** CSV text in which no text cell starts a spreadsheet formula. */
export function formatCsv(header: string[], rows: (string | number)[][]): string {
  return Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_PREFIX}) + '\r\n';
}
