import {configDefaults, defineConfig} from 'vitest/config';

const REAL_DATA_TESTS = 'test/real-data/**/*.test.ts';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 30_000,
    projects: [
      {
        extends: true,
        test: {name: 'default', exclude: [...configDefaults.exclude, REAL_DATA_TESTS]},
      },
      {extends: true, test: {name: 'real-data', include: [REAL_DATA_TESTS]}},
    ],
  },
});
