import {readdirSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {PLATFORMS, runReactNativeCli, type PlatformName} from './reactNativeCli';

interface CliConfig {
  dependencies: Partial<Record<string, {platforms: Record<PlatformName, object | null>}>>;
}

function hasNativeCode(packageName: string): boolean {
  const entryNames = readdirSync(path.join('node_modules', packageName));
  return entryNames.some(entryName => entryName === 'android' || entryName.endsWith('.podspec'));
}

const config: CliConfig = JSON.parse(runReactNativeCli(['config']));
const nativePackageNames = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasNativeCode(packageName),
);

for (const packageName of nativePackageNames) {
  const unlinkedPlatforms = PLATFORMS.filter(
    platform => !config.dependencies[packageName]?.platforms[platform],
  );
  if (unlinkedPlatforms.length > 0) {
    console.error(`${packageName} is not autolinked on ${unlinkedPlatforms.join(' and ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${packageName} is autolinked on ${PLATFORMS.join(' and ')}`);
  }
}
