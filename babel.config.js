// Every release bundle passes through here, whether npm, Gradle or Xcode starts Metro.
function assertReleaseApiBaseUrl(apiBaseUrl = '') {
  if (!apiBaseUrl.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be an https:// URL for a release bundle, received "${apiBaseUrl}"`,
    );
  }
}

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (isMetro && !api.env('development')) {
    assertReleaseApiBaseUrl(process.env.API_BASE_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', {include: ['API_BASE_URL']}],
    ],
  };
};
