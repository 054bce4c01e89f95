import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export interface ApiServer {
  url: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

/** Starts the dev server on a free port and a temporary database. */
export async function startApiServer(): Promise<ApiServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryDatabaseMain.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {INIT_CWD: process.cwd(), ...process.env, PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  let databaseUrl = '';
  for await (const line of createInterface(child.stdout)) {
    databaseUrl = /^Database: (\S+)/.exec(line)?.[1] ?? databaseUrl;
    const url = /^API server: (\S+)/.exec(line)?.[1];
    if (url) {
      child.stdout.resume();
      return {
        url,
        databaseUrl,
        async stop() {
          child.kill();
          await exit;
        },
      };
    }
  }
  throw new Error(`The API server exited with code ${(await exit)[0]} before it listened`);
}
