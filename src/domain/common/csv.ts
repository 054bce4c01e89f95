import Papa from 'papaparse';

const FORMULA_PREFIX = /^\s*[=+\-@]|^[\t\r]/;

/** CSV lines in which no text cell starts a spreadsheet formula. */
export function formatCsvRows(rows: (string | number)[][]): string {
  return Papa.unparse(rows, {escapeFormulae: FORMULA_PREFIX}) + '\r\n';
}

export function formatCsv(header: string[], rows: (string | number)[][]): string {
  return formatCsvRows([header, ...rows]);
}
