import {spawnSync} from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;

export type PlatformName = (typeof PLATFORMS)[number];

/** Returns the command's standard output. A failure exits the process; the CLI prints its cause. */
export function runReactNativeCli(cliArguments: string[]): string {
  const {status, stdout} = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...cliArguments],
    {encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit']},
  );
  if (status !== 0) {
    process.exit(1);
  }
  return stdout;
}
