const {execFileSync} = require('node:child_process');
const {mkdirSync, writeFileSync} = require('node:fs');
const {cssToReactNativeRuntimeOptions} = require('nativewind/dist/metro/common');
const {cssToReactNativeRuntime} = require('react-native-css-interop/dist/css-to-rn');

// Metro compiles the classes on a phone. Tests need the same styles to meet the same faults.
module.exports = () => {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    {env: {...process.env, NATIVEWIND_OS: 'ios'}, stdio: ['ignore', 'pipe', 'ignore']},
  );
  const styleData = cssToReactNativeRuntime(css, {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
  mkdirSync('build', {recursive: true});
  writeFileSync('build/testStyles.json', JSON.stringify(styleData));
};
