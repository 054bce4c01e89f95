import {parseCollectionCsv} from '../../src/domain/collection/csvImport';
import {planImport} from '../../src/domain/collection/importPlan';
import type {FileInspector} from './fileInspector';

export const inspectCollection: FileInspector = async (text, catalog) => {
  const result = await parseCollectionCsv(text, catalog);
  if (!result.ok) {
    return result;
  }
  const {changes} = planImport(catalog, new Map(), result.value.counts, 'replace');
  const unmatchedRows = result.value.unmatchedRows.map(({lineNumber, rowText, qty}) => ({
    lineNumber,
    rowText,
    qty,
  }));
  return {ok: true, value: {ownedCounts: Object.fromEntries(changes), unmatchedRows}};
};
