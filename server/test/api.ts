import type {RequestListener} from 'node:http';
import supertest from 'supertest';
import {onTestFinished} from 'vitest';
import {type AppOptions, createApp} from '../src/app.js';
import {getServerPort, startServer, stopServer} from '../src/http/server.js';
import {createLogger} from '../src/logger.js';
import {assertMatchesContract} from './contract.js';

/** A client that checks each response against openapi.yaml. `request` skips the check. */
export function createClient(baseUrl: string) {
  const request = supertest(baseUrl);
  return {
    request,
    async get(path: string, headers = {}) {
      const response = await request.get(path).set(headers);
      assertMatchesContract('get', path, response);
      return response;
    },
    async postFeedback(body: string | object, headers = {}) {
      const response = await request.post('/feedback').type('json').set(headers).send(body);
      assertMatchesContract('post', '/feedback', response);
      return response;
    },
  };
}

async function serveDuringTest(app: RequestListener) {
  const server = await startServer(app, {host: '127.0.0.1', port: 0});
  onTestFinished(() => stopServer(server));
  return `http://127.0.0.1:${getServerPort(server)}`;
}

export async function startApi(pool: AppOptions['pool'], configOverrides = {}) {
  const logLines: string[] = [];
  const logger = createLogger('trace', {write: line => logLines.push(line)});
  const config = {trustedProxyCount: 0, feedbackRequestsPerMinute: 100, ...configOverrides};
  const baseUrl = await serveDuringTest(createApp({pool, logger, config}));
  return {...createClient(baseUrl), baseUrl, logLines};
}
