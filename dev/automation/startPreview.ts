import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

const CONFIG_FILE = path.resolve(__dirname, '../preview/vite.config.mts');

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview and serves it on a free port. `development` has React's warnings on. */
export async function startPreview(
  apiUrl: string,
  mode: 'development' | 'production' = 'development',
): Promise<Preview> {
  Object.assign(process.env, {API_URL: apiUrl, NODE_ENV: mode});
  const {build, preview} = await import('vite');
  const outDir = await mkdtemp(path.join(tmpdir(), 'runetally-preview-'));
  const config = {configFile: CONFIG_FILE, mode, logLevel: 'error'} as const;
  await build({...config, build: {outDir, reportCompressedSize: false}});
  const server = await preview({...config, build: {outDir}, preview: {host: '127.0.0.1', port: 0}});
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async stop() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
