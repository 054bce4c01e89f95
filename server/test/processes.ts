import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished, vi} from 'vitest';
import {resolvePackagePath} from '../src/paths.js';

const START_TIMEOUT_MS = 25_000;

/** Writes a file into a directory of its own, which is removed after the test. */
export function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const directory = mkdtempSync(path.join(tmpdir(), 'runetally-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}

function spawnScript(script: string, scriptArguments: string[], environment: object) {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...scriptArguments], {
    cwd: resolvePackagePath('.'),
    env: {...process.env, HOST: '127.0.0.1', PORT: '0', ...environment},
  });
  const output = {stdout: '', stderr: ''};
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({exitCode, ...output}));
  function stop() {
    child.kill('SIGTERM');
    return result;
  }
  onTestFinished(async () => void (await stop()));
  return {output, result, stop};
}

export function runScript(script: string, scriptArguments: string[], environment = {}) {
  return spawnScript(script, scriptArguments, environment).result;
}

/** Starts an entry point and waits until it prints its port. */
export async function startScript(script: string, environment: object) {
  const {output, stop} = spawnScript(script, [], environment);
  const port = await vi.waitUntil(() => /(?:"port"|localhost):(\d+)/.exec(output.stdout)?.[1], {
    timeout: START_TIMEOUT_MS,
  });
  return {baseUrl: `http://127.0.0.1:${port}`, stop};
}
