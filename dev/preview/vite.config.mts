import path from 'node:path';
import {transformAsync} from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
const API_URL = process.env.API_URL ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`;
const API_PATHS = ['/cards', '/feedback', '/health', '/images'];

const WORKLET_PACKAGES = /node_modules\/(@gorhom\/bottom-sheet|react-native-gesture-handler)\//;

/** Metro runs this Babel plugin on a phone. Without it, animations throw or freeze. */
function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: /\.[jt]sx?$/, code: /worklet|react-native-reanimated|gesture-handler/},
      async handler(code, id) {
        if (id.includes('node_modules') && !WORKLET_PACKAGES.test(id)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: id,
          configFile: false,
          parserOpts: {plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript']},
          plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
        });
        return result?.code ? {code: result.code, map: null} : null;
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(PROJECT_ROOT, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [transformWorklets(), rnw({jsxImportSource: 'nativewind'})],
  optimizeDeps: {rolldownOptions: {plugins: [transformWorklets()]}},
  css: {postcss: {plugins: [tailwindcss(path.join(PROJECT_ROOT, 'tailwind.config.js'))]}},
  build: {outDir: path.join(PROJECT_ROOT, 'build/preview'), emptyOutDir: true, minify: false},
  server: {
    // The dev server builds image URLs from the Host header, so it must stay unchanged.
    proxy: Object.fromEntries(API_PATHS.map(apiPath => [apiPath, {target: API_URL}])),
  },
});
