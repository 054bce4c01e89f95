import axios from 'axios';
import {type Card, type CardDataMeta, cardDataMetaSchema} from '../../domain/cards/card';
import type {AppServices, ProgressListener} from '../AppServices';
import {parseCardList} from './parseCardList';
import type {components} from './schema';

export const API_TIMEOUT_MS = 15_000;

type Schemas = components['schemas'];

export interface CardDownload {
  cards: Card[];
  /** The version that the response carries as its ETag. */
  version: string | null;
}

export type FeedbackOutcome = 'accepted' | 'rejected' | 'undelivered';

/** The card requests reject with an `AxiosError`, or with another error for an invalid body. */
export interface ApiClient {
  fetchCardMeta(): Promise<CardDataMeta>;
  fetchCards(onProgress: ProgressListener): Promise<CardDownload>;
  postFeedback(feedback: Schemas['Feedback']): Promise<FeedbackOutcome>;
}

function parseEtag(header: unknown): string | null {
  return typeof header === 'string' ? header.replace(/^W\/|"/g, '') || null : null;
}

export function createApiClient({
  apiBaseUrl,
  httpAdapter,
}: Pick<AppServices, 'apiBaseUrl' | 'httpAdapter'>): ApiClient {
  const http = axios.create({baseURL: apiBaseUrl, adapter: httpAdapter, timeout: API_TIMEOUT_MS});

  return {
    async fetchCardMeta() {
      const response = await http.get<Schemas['CardDataMeta']>('/cards/meta');
      return cardDataMetaSchema.parse(response.data);
    },

    async fetchCards(onProgress) {
      const response = await http.get<Schemas['Card'][]>('/cards');
      const cards = await parseCardList(response.data, onProgress);
      return {cards, version: parseEtag(response.headers.etag)};
    },

    async postFeedback(feedback) {
      try {
        await http.post('/feedback', feedback);
        return 'accepted';
      } catch (error) {
        const status = axios.isAxiosError(error) ? error.response?.status : undefined;
        return status !== undefined && status >= 400 && status < 500 ? 'rejected' : 'undelivered';
      }
    },
  };
}
