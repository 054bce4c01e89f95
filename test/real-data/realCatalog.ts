import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {buildCatalog, type Catalog} from '../../src/domain/cards/catalog';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const MAX_OUTPUT_BYTES = 50_000_000;

export function getRealDataPath(...segments: string[]): string {
  const directory = process.env.REAL_DATA_DIRECTORY;
  if (!directory) {
    throw new Error('REAL_DATA_DIRECTORY must name the directory of the real data');
  }
  return path.resolve(directory, ...segments);
}

/** The cards that the server's importer makes of Riot's gallery file. */
export function loadRealCatalog(): Catalog {
  const galleryPath = getRealDataPath('cards', 'riot-gallery.json');
  const cardsJson = execFileSync(
    'npm',
    ['run', '-s', 'import:cards', '--', galleryPath, '--dry-run'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
    },
  );
  return buildCatalog(JSON.parse(cardsJson));
}
