import {describe, expect, it} from 'vitest';
import {startApi} from '../../test/api.js';
import {buildFeedback} from '../../test/builders.js';
import {setUpDatabase} from '../../test/database.js';
import {listFeedback} from './feedbackStore.js';

const {pool} = setUpDatabase();

const readRows = () => listFeedback(pool, {limit: 100});

describe('a valid body', () => {
  it('is stored with every field', async () => {
    const api = await startApi(pool);
    const feedback = buildFeedback();

    expect((await api.postFeedback(feedback)).status).toBe(204);
    expect(await readRows()).toMatchObject([
      {...feedback, createdAt: new Date('2027-01-10T18:30:00Z')},
    ]);
  });

  it('does not replace an earlier message with the same id', async () => {
    const api = await startApi(pool);
    const feedback = buildFeedback({message: 'The first message'});
    await api.postFeedback(feedback);

    await api.postFeedback({...feedback, message: 'The second message'});

    expect(await readRows()).toMatchObject([{message: 'The first message'}]);
  });

  it('is stored once when sent 20 times concurrently', async () => {
    const api = await startApi(pool);
    const feedback = buildFeedback();

    const responses = await Promise.all(Array.from({length: 20}, () => api.postFeedback(feedback)));

    expect(new Set(responses.map(response => response.status))).toEqual(new Set([204]));
    expect(await readRows()).toHaveLength(1);
  });

  it.each([
    ['10 characters', 'x'.repeat(10)],
    ['2,000 emoji', '🎲'.repeat(2000)],
    ['SQL', "'); DROP TABLE feedback; --"],
  ])('keeps a message of %s unchanged', async (_name, message) => {
    const api = await startApi(pool);

    await api.postFeedback(buildFeedback({message}));

    expect(await readRows()).toMatchObject([{message}]);
  });

  it('fits the size limit with every character escaped', async () => {
    const api = await startApi(pool);
    const json = JSON.stringify(buildFeedback({message: '🎲'.repeat(2000)}));

    expect((await api.postFeedback(json.replaceAll('🎲', '\\ud83c\\udfb2'))).status).toBe(204);
  });

  it.each(['0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:59'])(
    'is accepted with createdAt %s, which PostgreSQL cannot parse',
    async createdAt => {
      const api = await startApi(pool);

      expect((await api.postFeedback(buildFeedback({createdAt}))).status).toBe(204);
    },
  );
});

describe('an invalid body', () => {
  it.each([
    ['9 emoji', {message: '🎲'.repeat(9)}, 'message must NOT have fewer than 10 characters'],
    ['2,001 characters', {message: 'x'.repeat(2001)}, 'message must NOT have more than 2000'],
    ['no message', {message: undefined}, "required property 'message'"],
    ['a number as message', {message: 12345678901}, 'message must be string'],
    ['NUL in message', {message: 'before \0 after'}, 'message must not contain a NUL'],
    ['NUL in appVersion', {appVersion: '1\0'}, 'appVersion must not contain a NUL'],
    ['a lone surrogate', {message: 'cut emoji \ud83c'}, 'message must not contain a lone'],
    ['an unknown category', {category: 'praise'}, 'category must be equal to one of'],
    ['a malformed id', {id: '123'}, 'id must match format "uuid"'],
    ['a URN as id', {id: `urn:uuid:${buildFeedback().id}`}, 'id must be a UUID without'],
    ['February 30', {createdAt: '2027-02-30T00:00:00Z'}, 'createdAt must match format'],
    ['a leap second', {createdAt: '2016-12-31T23:59:60Z'}, 'createdAt must be a time'],
  ])('with %s gets 400 and the cause', async (_name, overrides, expectedMessage) => {
    const api = await startApi(pool);

    const response = await api.postFeedback(buildFeedback(overrides));

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(expectedMessage);
  });

  it.each([
    ['{"message": "cut', 'request/body is not valid JSON'],
    ['null', 'request/body is not valid JSON'],
    ['[]', 'request/body must be object'],
  ])('%s gets 400 and the cause', async (body, message) => {
    const api = await startApi(pool);

    expect(await api.postFeedback(body)).toMatchObject({status: 400, body: {message}});
  });

  it('in Latin-1 gets 400', async () => {
    const api = await startApi(pool);

    const response = await fetch(`${api.baseUrl}/feedback`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: Buffer.from(JSON.stringify(buildFeedback({message: 'Très bonne idée'})), 'latin1'),
    });

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({message: 'request/body is not valid UTF-8'});
  });

  it('over the size limit gets 413', async () => {
    const api = await startApi(pool);

    expect(await api.postFeedback(buildFeedback({message: 'x'.repeat(40_000)}))).toMatchObject({
      status: 413,
      body: {message: 'request/body must not exceed 32768 bytes'},
    });
  });

  it('of another content type gets 415', async () => {
    const api = await startApi(pool);

    expect((await api.postFeedback('hello', {'Content-Type': 'text/plain'})).status).toBe(415);
  });

  it.each(['/feedback/', '/FEEDBACK'])('does not escape validation at %s', async path => {
    const api = await startApi(pool);

    const response = await api.request.post(path).send(buildFeedback({message: 'short'}));

    expect(response.clientError).toBe(true);
  });
});

describe('the rate limit', () => {
  async function postFromTwoAddresses(trustedProxyCount: number) {
    const api = await startApi(pool, {feedbackRequestsPerMinute: 1, trustedProxyCount});
    await api.postFeedback(buildFeedback(), {'X-Forwarded-For': '203.0.113.1'});
    return api.postFeedback(buildFeedback(), {'X-Forwarded-For': '203.0.113.2'});
  }

  it('answers 503 with Retry-After, so that the app keeps the message queued', async () => {
    const api = await startApi(pool, {feedbackRequestsPerMinute: 1});
    await api.postFeedback(buildFeedback());

    expect(await api.postFeedback(buildFeedback())).toMatchObject({
      status: 503,
      headers: {'retry-after': expect.stringMatching(/^\d+$/)},
      body: {code: 'rate_limited'},
    });
  });

  it('counts each client separately behind a trusted proxy', async () => {
    expect((await postFromTwoAddresses(1)).status).toBe(204);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect((await postFromTwoAddresses(0)).status).toBe(503);
  });
});
