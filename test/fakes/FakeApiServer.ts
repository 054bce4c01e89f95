import {type AxiosAdapter, AxiosError, CanceledError, type InternalAxiosRequestConfig} from 'axios';
import type {Card} from '../../src/domain/cards/card';
import {TEST_CARDS} from '../fixtures/cards';

type FakeServerMode =
  'ok' | 'unreachable' | 'slow' | 'serverError' | 'badRequest' | 'html' | 'truncatedBody';

interface FakeResponse {
  status: number;
  body: string;
  headers?: Record<string, string>;
}

/** The API as an axios adapter, with a mode for each way in which it can fail. */
export class FakeApiServer {
  mode: FakeServerMode = 'ok';
  cards: unknown[] = TEST_CARDS;
  version = 'v1';
  /** Differs from `version` when a CDN lags behind. */
  etagVersion: string | null = null;
  /** "GET /cards/meta" and so on, in order. */
  readonly requests: string[] = [];
  readonly feedbackById = new Map<string, unknown>();

  publishCards(cards: Card[] | unknown[], version: string) {
    this.cards = cards;
    this.version = version;
  }

  readonly adapter: AxiosAdapter = async config => {
    this.requests.push(`${config.method?.toUpperCase()} ${config.url}`);
    if (this.mode === 'unreachable') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (this.mode === 'slow') {
      await new Promise(resolve => config.signal?.addEventListener?.('abort', resolve));
      throw new CanceledError();
    }
    const {status, body, headers = {}} = this.createResponse(config);
    const response = {status, statusText: '', data: body, headers, config};
    if (status >= 400) {
      throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };

  private createResponse({url, data}: InternalAxiosRequestConfig): FakeResponse {
    if (this.mode === 'serverError' || this.mode === 'badRequest') {
      return {status: this.mode === 'serverError' ? 500 : 400, body: '{}'};
    }
    if (this.mode === 'html') {
      return {status: 200, body: '<html>Sign in to the store Wi-Fi</html>'};
    }
    if (url === '/feedback') {
      const feedback = JSON.parse(data);
      this.feedbackById.set(feedback.id, feedback);
      return {status: 200, body: JSON.stringify({id: feedback.id})};
    }
    if (url === '/cards/meta') {
      const fetchedAt = '2027-01-01T00:00:00.000Z';
      const meta = {version: this.version, fetchedAt, cardCount: this.cards.length};
      return {status: 200, body: JSON.stringify(meta)};
    }
    const body = JSON.stringify(this.cards);
    return {
      status: 200,
      body: this.mode === 'truncatedBody' ? body.slice(0, body.length / 2) : body,
      headers: {etag: `W/"${this.etagVersion ?? this.version}"`},
    };
  }
}
