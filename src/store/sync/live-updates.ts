import { getRetryDelayMs } from '@/lib/sync/backoff';
import type { OpenLiveConnection } from '@/services/backup/live-connection';

type Options = {
  openLiveConnection: OpenLiveConnection;
  sessionToken: string;
  onChange: () => void;
  onInvalidSession: () => void;
};

/** Keeps a live connection open, reconnecting with backoff. Returns the function that stops. */
export function startLiveUpdates({
  openLiveConnection,
  sessionToken,
  onChange,
  onInvalidSession,
}: Options): () => void {
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let closeConnection: () => void;

  function connect(): void {
    closeConnection = openLiveConnection(sessionToken, {
      onChange() {
        failureCount = 0;
        onChange();
      },
      onClose(reason) {
        if (reason === 'invalidSession') return onInvalidSession();
        failureCount += 1;
        reconnectTimer = setTimeout(connect, getRetryDelayMs(failureCount));
      },
    });
  }

  connect();
  return () => {
    clearTimeout(reconnectTimer);
    closeConnection();
  };
}
