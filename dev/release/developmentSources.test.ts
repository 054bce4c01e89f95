import {findDevelopmentSources} from './developmentSources';

it.each(['/app/dev/demo.ts', '/app/test/fixtures/cards.ts', '/app/server/src/app.ts'])(
  'reports %s',
  source => {
    expect(findDevelopmentSources(['/app/index.js', source], '/app')).toEqual([source]);
  },
);

it('accepts a dev directory inside a dependency', () => {
  expect(findDevelopmentSources(['/app/node_modules/library/dev/index.js'], '/app')).toEqual([]);
});

it('accepts a project that is checked out below a dev directory', () => {
  expect(findDevelopmentSources(['/dev/app/src/theme.ts'], '/dev/app')).toEqual([]);
});
