const resolveReanimated = require('react-native-reanimated/jest/resolver');

// Metro prefers the `react-native` field of a package to `main`.
function preferNativeEntry(manifest) {
  const nativeEntry = manifest['react-native'];
  return typeof nativeEntry === 'string' ? {...manifest, main: nativeEntry} : manifest;
}

module.exports = (request, options) =>
  resolveReanimated(request, {...options, packageFilter: preferNativeEntry});
