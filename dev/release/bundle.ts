import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevelopmentSources} from './developmentSources';
import {PLATFORMS, runReactNativeCli, type PlatformName} from './reactNativeCli';

// hermes-compiler, a dependency of react-native, has no binary for any other host.
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};
const HOST = `${process.platform}-${process.arch}`;

function printFileSize(filePath: string): void {
  console.log(`${filePath.padEnd(28)} ${(statSync(filePath).size / 1e6).toFixed(2)} MB`);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sources, process.cwd());
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development files: ${developmentSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[HOST];
  if (!hermescPath) {
    console.warn(`${bytecodePath} was NOT compiled: hermes-compiler has no binary for ${HOST}`);
    return;
  }
  // -output-source-map moves debug information out of the bytecode, as Gradle's build does.
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
  printFileSize(bytecodePath);
}

function buildBundle(platform: PlatformName): void {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  // Unminified, as in the native builds: hermesc does that work.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentSources(sourceMapPath);
  printFileSize(bundlePath);
  compileBytecode(bundlePath, path.join(outputDirectory, 'index.hbc'));
}

PLATFORMS.forEach(buildBundle);
