import type { AxiosInstance } from 'axios';
import type { components } from './api-schema.generated';

export type AnalyticsEvent = components['schemas']['AnalyticsEvent'];
export type ScreenName = components['schemas']['ScreenName'];

export type EventCollector = {
  /** Rejects on any failure. */
  sendEvents(events: AnalyticsEvent[]): Promise<void>;
};

export function createHttpEventCollector(httpClient: AxiosInstance): EventCollector {
  return {
    async sendEvents(events) {
      await httpClient.post('/events', { events } satisfies components['schemas']['EventBatch']);
    },
  };
}
