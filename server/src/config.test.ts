import {expect, it} from 'vitest';
import {parseConfig} from './config.js';

const DATABASE_URL = 'postgres://db.example.com/runetally';

it('has a default for everything but DATABASE_URL', () => {
  expect(parseConfig({DATABASE_URL})).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    logLevel: 'info',
    trustedProxyCount: 0,
    feedbackRequestsPerMinute: 60,
  });
});

it.each([
  ['PORT', '80a', 'PORT must be an integer from 0 to 65535, received "80a"'],
  ['TRUST_PROXY', 'true', 'TRUST_PROXY must be an integer from 0 to 10, received "true"'],
  ['FEEDBACK_RATE_LIMIT', '0', 'FEEDBACK_RATE_LIMIT must be an integer from 1'],
  ['LOG_LEVEL', 'loud', 'LOG_LEVEL must be one of'],
  ['DATABASE_URL', undefined, 'DATABASE_URL must be set'],
])('refuses %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({DATABASE_URL, [name]: value})).toThrow(expectedMessage);
});

it('does not print an invalid DATABASE_URL', () => {
  expect(() => parseConfig({DATABASE_URL: 'mysql://user:secret@db.example.com/db'})).toThrow(
    /^DATABASE_URL(?!.*secret)/,
  );
});
