import axios from 'axios';
import {type Card, type CardDataMeta, cardDataMetaSchema} from '../../domain/cards/card';
import type {AppServices, ProgressListener} from '../AppServices';
import {parseCardList} from './parseCardList';
import type {components} from './schema';

const API_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];

interface CardDownload {
  cards: Card[];
  /** The version that the response carries as its ETag. */
  version: string | null;
}

type FeedbackOutcome = 'accepted' | 'rejected' | 'undelivered';

/**
 * The card requests reject with an `AxiosError` (a `CanceledError` after the timeout), or with
 * another error for an invalid body.
 */
export interface ApiClient {
  fetchCardMeta(): Promise<CardDataMeta>;
  fetchCards(onProgress: ProgressListener): Promise<CardDownload>;
  postFeedback(feedback: Schemas['Feedback']): Promise<FeedbackOutcome>;
}

function parseEtag(header: unknown): string | null {
  return typeof header === 'string' ? header.replace(/^W\/|"/g, '') || null : null;
}

/**
 * Aborts `request` after `API_TIMEOUT_MS`. The `timeout` option of axios is not equivalent on a
 * phone: iOS restarts it with every received byte, and Android reports it as a network error.
 */
async function runWithTimeout<Value>(
  request: (config: {signal: AbortSignal}) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), API_TIMEOUT_MS);
  try {
    return await request({signal: controller.signal});
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient({
  apiBaseUrl,
  httpAdapter,
}: Pick<AppServices, 'apiBaseUrl' | 'httpAdapter'>): ApiClient {
  const http = axios.create({baseURL: apiBaseUrl, adapter: httpAdapter});

  return {
    async fetchCardMeta() {
      const response = await runWithTimeout(config =>
        http.get<Schemas['CardDataMeta']>('/cards/meta', config),
      );
      return cardDataMetaSchema.parse(response.data);
    },

    async fetchCards(onProgress) {
      const response = await runWithTimeout(config =>
        http.get<Schemas['Card'][]>('/cards', config),
      );
      const cards = await parseCardList(response.data, onProgress);
      return {cards, version: parseEtag(response.headers.etag)};
    },

    async postFeedback(feedback) {
      try {
        await runWithTimeout(config => http.post('/feedback', feedback, config));
        return 'accepted';
      } catch (error) {
        const status = axios.isAxiosError(error) ? error.response?.status : undefined;
        return status !== undefined && status >= 400 && status < 500 ? 'rejected' : 'undelivered';
      }
    },
  };
}
