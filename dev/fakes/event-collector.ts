import type { AnalyticsEvent, EventCollector } from '@/services/event-collector';

export type FakeEventCollector = EventCollector & { batches: AnalyticsEvent[][] };

export function createFakeEventCollector(): FakeEventCollector {
  const batches: AnalyticsEvent[][] = [];
  return {
    batches,
    sendEvents(events) {
      batches.push(events);
      return Promise.resolve();
    },
  };
}
