import {type Feedback, setFeedbackStatus} from '../domain/feedback/feedback';
import {subscribeToReconnect} from '../services/subscribeToReconnect';
import type {StoreContext} from './storeContext';

export interface FeedbackStore {
  /** Stores the item, then tries to send it. */
  submitFeedback(input: Pick<Feedback, 'category' | 'message'>): Promise<void>;
  resendFeedback(id: string): Promise<void>;
  start(): () => void;
}

export function createFeedbackStore(context: StoreContext): FeedbackStore {
  const {api, database, services, createId, getTimestamp} = context;
  let lastDelivery = Promise.resolve();

  function setStatus(id: string, status: Feedback['status']): Promise<void> {
    return database.update(['feedback'], ({feedback}) => ({
      feedback: setFeedbackStatus(feedback, id, status),
    }));
  }

  async function sendQueuedItems(): Promise<void> {
    const {feedback} = await database.load(['feedback']);
    const queuedItems = feedback.filter(({status}) => status === 'queued');
    for (const {id, category, message, appVersion, createdAt} of queuedItems) {
      const outcome = await api.postFeedback({id, category, message, appVersion, createdAt});
      if (outcome !== 'undelivered') {
        await setStatus(id, outcome === 'accepted' ? 'sent' : 'failed');
      }
    }
  }

  /** Deliveries run one after another, so two triggers at once send an item once. */
  function scheduleDelivery(): Promise<void> {
    lastDelivery = lastDelivery.then(sendQueuedItems);
    return lastDelivery;
  }

  return {
    async submitFeedback(input) {
      const item: Feedback = {
        ...input,
        id: createId(),
        appVersion: services.appVersion,
        status: 'queued',
        createdAt: getTimestamp(),
      };
      await database.update(['feedback'], ({feedback}) => ({feedback: [...feedback, item]}));
      await scheduleDelivery();
    },

    async resendFeedback(id) {
      await setStatus(id, 'queued');
      await scheduleDelivery();
    },

    start() {
      void scheduleDelivery();
      return subscribeToReconnect(services.connectivity, scheduleDelivery);
    },
  };
}
