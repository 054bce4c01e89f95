import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {cardSchema} from '../../src/domain/cards/card';
import {buildCatalog, type Catalog} from '../../src/domain/cards/catalog';
import {decodeText} from '../../src/domain/common/decodeText';
import {getSizeLimitMessage, type ImportFileType} from '../../src/domain/common/importLimits';
import type {FileInspector} from './fileInspector';
import {inspectBackup} from './inspectBackup';
import {inspectCollection} from './inspectCollection';
import {inspectDeck} from './inspectDeck';

const INSPECTORS: [ImportFileType, FileInspector][] = [
  ['deck', inspectDeck],
  ['collection', inspectCollection],
  ['backup', inspectBackup],
];

const FILE_TYPES = INSPECTORS.map(([fileType]) => fileType).join('|');
const USAGE = `Usage: npm run -s inspect:import -- ${FILE_TYPES} --cards CARDS_JSON FILE...`;

// npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', filePath);
}

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

async function loadCatalog(cardsPath: string): Promise<Catalog> {
  const cardsText = decodeText(await readFile(resolvePath(cardsPath)));
  const {data, error} = z.array(cardSchema).safeParse(JSON.parse(cardsText));
  if (error) {
    const [issue] = error.issues;
    throw new Error(
      `--cards ${cardsPath} is not Card[]: [${issue.path.join('.')}] ${issue.message}`,
    );
  }
  return buildCatalog(data);
}

async function readImportFile(fileType: ImportFileType, filePath: string): Promise<string> {
  const {size} = await stat(resolvePath(filePath));
  const limitMessage = getSizeLimitMessage(fileType, size);
  if (limitMessage !== null) {
    throw new Error(limitMessage);
  }
  return decodeText(await readFile(resolvePath(filePath)));
}

async function inspectFiles(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {cards: {type: 'string'}},
    allowPositionals: true,
  });
  const [fileTypeArgument, ...filePaths] = positionals;
  const inspector = INSPECTORS.find(([fileType]) => fileType === fileTypeArgument);
  if (!inspector || values.cards === undefined || filePaths.length === 0) {
    throw new Error(USAGE);
  }
  const [fileType, inspectFile] = inspector;
  const catalog = await loadCatalog(values.cards);
  for (const filePath of filePaths) {
    const fields = await readImportFile(fileType, filePath).then(
      async text => {
        const result = await inspectFile(text, catalog);
        return result.ok ? result.value : {error: result.message};
      },
      (error: unknown) => ({error: getErrorMessage(error)}),
    );
    console.log(JSON.stringify({filePath, ...fields}));
  }
}

inspectFiles().catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
