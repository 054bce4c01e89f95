import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildCatalog} from '../../src/domain/cards/catalog';
import type {ColorScheme} from '../../src/theme/tokens';
import {launchBrowser} from '../automation/browser';
import {startApiServer} from '../automation/startApiServer';
import {startPreview} from '../automation/startPreview';
import {DEVICES} from './devices';
import {runScene} from './runScene';
import type {Scene} from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const PARALLEL_SCENE_COUNT = 3;

const {values: options, positionals: namePrefixes} = parseArgs({
  allowPositionals: true,
  options: {
    devices: {type: 'string', default: Object.keys(DEVICES).join()},
    themes: {type: 'string', default: 'dark,light'},
    scale: {type: 'string', default: '1'},
    output: {type: 'string', default: 'screenshots'},
  },
});

function loadScenes(): Scene[] {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName): Scene[] => require(path.join(SCENE_DIRECTORY, fileName)).SCENES)
    .filter(
      ({name}) => namePrefixes.length === 0 || namePrefixes.some(prefix => name.startsWith(prefix)),
    );
}

async function captureScreenshots(): Promise<void> {
  const scenes = loadScenes();
  const api = await startApiServer();
  const preview = await startPreview(api.url);
  const runOptions = {
    browser: await launchBrowser(),
    previewUrl: preview.url,
    catalog: buildCatalog(await (await fetch(`${api.url}/cards`)).json()),
    deviceNames: options.devices.split(','),
    themes: options.themes.split(',') as ColorScheme[],
    scale: Number(options.scale),
    outputDirectory: options.output,
  };

  async function runRemainingScenes(): Promise<void> {
    for (let scene = scenes.shift(); scene; scene = scenes.shift()) {
      const problems = await runScene(scene, runOptions);
      console.log(
        [`${scene.name}: ${problems.length ? 'FAILED' : 'ok'}`, ...problems].join('\n  '),
      );
      process.exitCode ||= problems.length ? 1 : 0;
    }
  }
  await Promise.all(Array.from({length: PARALLEL_SCENE_COUNT}, runRemainingScenes));

  await runOptions.browser.close();
  await preview.stop();
  await api.stop();
}

void captureScreenshots();
