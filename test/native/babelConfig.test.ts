import {spawnSync} from 'node:child_process';

// A child process, because Babel caches the configuration and inlines API_BASE_URL in tests too.
function loadMetroBabelConfig(envName: string, apiBaseUrl: string | undefined) {
  const script = `require('@babel/core').loadPartialConfigSync({envName: '${envName}', caller: {name: 'metro'}})`;
  return spawnSync(process.execPath, ['-e', script], {
    encoding: 'utf8',
    env: {...process.env, API_BASE_URL: apiBaseUrl},
  });
}

it.each([undefined, 'http://api.example.com', 'https://'])(
  'refuses a release bundle when API_BASE_URL is %p',
  apiBaseUrl => {
    expect(loadMetroBabelConfig('production', apiBaseUrl).stderr).toContain(
      `API_BASE_URL must be an https:// URL for a release bundle, received "${apiBaseUrl ?? ''}"`,
    );
  },
);

it('accepts a release bundle with an HTTPS URL', () => {
  expect(loadMetroBabelConfig('production', 'https://api.example.com').status).toBe(0);
});

it('accepts a debug bundle without API_BASE_URL', () => {
  expect(loadMetroBabelConfig('development', undefined).status).toBe(0);
});
