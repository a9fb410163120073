import type { ApiOutcome, ErrorCode } from '@/services/backup/api-outcome';
import { PHOTO_DEADLINE_MS, type BackupApi } from '@/services/backup/backup-api';
import { REQUEST_DEADLINE_MS } from '@/services/http-client';
import type { Network } from '@/services/network';

export type Endpoint = keyof BackupApi;

export type Fault = {
  /** Limits the fault to one endpoint. */
  endpoint?: Endpoint;
  /** Delays the response. A delay that reaches the deadline ends as `unreachable`. */
  delayMs?: number;
  /** Loses the request before the server has applied it, or the response afterwards. */
  fail?: 'request' | 'response';
  refuse?: { status: number; code?: ErrorCode };
};

/** One device's path to the fake server. `fault` applies to every request that starts while it is set. */
export type FakeTransport = { api: BackupApi; fault: Fault; requests: Endpoint[] };

const UNREACHABLE: ApiOutcome<never> = { failure: { cause: 'unreachable' } };

export function createFakeTransport(serverApi: BackupApi, network: Network): FakeTransport {
  async function sendRequest<Value>(
    endpoint: Endpoint,
    request: () => Promise<ApiOutcome<Value>>,
  ): Promise<ApiOutcome<Value>> {
    transport.requests.push(endpoint);
    const {
      delayMs = 0,
      fail,
      refuse,
    }: Fault = (transport.fault.endpoint ?? endpoint) === endpoint ? transport.fault : {};
    if (!network.isOnline() || fail === 'request') return UNREACHABLE;

    const outcome: ApiOutcome<Value> = refuse ? { failure: { cause: 'refused', ...refuse } } : await request();
    const deadlineMs = endpoint.endsWith('Photo') ? PHOTO_DEADLINE_MS : REQUEST_DEADLINE_MS;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, deadlineMs)));
    return !network.isOnline() || fail === 'response' || delayMs >= deadlineMs ? UNREACHABLE : outcome;
  }

  const transport: FakeTransport = {
    fault: {},
    requests: [],
    api: {
      createSession: (...args) => sendRequest('createSession', () => serverApi.createSession(...args)),
      deleteSession: (...args) => sendRequest('deleteSession', () => serverApi.deleteSession(...args)),
      deleteAccount: (...args) => sendRequest('deleteAccount', () => serverApi.deleteAccount(...args)),
      pullChanges: (...args) => sendRequest('pullChanges', () => serverApi.pullChanges(...args)),
      pushChanges: (...args) => sendRequest('pushChanges', () => serverApi.pushChanges(...args)),
      uploadPhoto: (...args) => sendRequest('uploadPhoto', () => serverApi.uploadPhoto(...args)),
      downloadPhoto: (...args) => sendRequest('downloadPhoto', () => serverApi.downloadPhoto(...args)),
    },
  };
  return transport;
}
