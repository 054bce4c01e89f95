const {readFileSync} = require('node:fs');
const {format} = require('node:util');
const {configure} = require('@testing-library/react-native');

require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  JSON.parse(readFileSync('build/testStyles.json', 'utf8')),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

configure({asyncUtilTimeout: 10_000});

// Stores finish loads and writes between a test's steps, outside any `act` call.
const ACT_WARNING = /not wrapped in act/;

let consoleMessages;

beforeEach(() => {
  consoleMessages = [];
  const recordMessage = (...values) => consoleMessages.push(format(...values));
  console.error = recordMessage;
  console.warn = recordMessage;
});

afterEach(() => {
  const unexpectedMessages = consoleMessages.filter(message => !ACT_WARNING.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedMessages.join('\n')}`);
  }
});
