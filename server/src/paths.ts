import path from 'node:path';
import {fileURLToPath} from 'node:url';

const PACKAGE_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export function resolvePackagePath(relativePath: string): string {
  return path.join(PACKAGE_DIRECTORY, relativePath);
}

/** npm runs scripts in the package directory and records the user's directory in INIT_CWD. */
export function resolveUserPath(userPath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}
