import {readdirSync, readFileSync} from 'node:fs';

const FONT_FILE_NAMES = readdirSync('assets/fonts').filter(fileName => fileName.endsWith('.ttf'));

it.each([...FONT_FILE_NAMES, 'MaterialDesignIcons.ttf'])('registers %s in Info.plist', fileName => {
  expect(readFileSync('ios/Runetally/Info.plist', 'utf8')).toContain(
    `<string>${fileName}</string>`,
  );
});

it.each(FONT_FILE_NAMES)('copies %s into the iOS app', fileName => {
  expect(readFileSync('ios/Runetally.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `/* ${fileName} in Resources */,`,
  );
});
