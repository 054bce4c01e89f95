import type {Catalog} from '../../src/domain/cards/catalog';
import type {Result} from '../../src/domain/common/result';

/** Runs one importer on a file's text. The value becomes the fields of the file's JSON line. */
export type FileInspector = (
  text: string,
  catalog: Catalog,
) => Result<object> | Promise<Result<object>>;
