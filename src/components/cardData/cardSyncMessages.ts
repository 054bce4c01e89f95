import type {CardSyncFailure} from '../../stores/cardSyncStore';

export const SYNC_FAILURE_MESSAGES: Record<CardSyncFailure, string> = {
  unreachable: 'The card server could not be reached. Check your connection.',
  timeout: 'The card server took too long to answer.',
  serverError: 'The card server has a problem. Try again in a while.',
  invalidResponse: 'The card server sent data that could not be read.',
};
