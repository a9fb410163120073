import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { EMPTY_BATCH } from '@/lib/sync/queue';
import { createBackupApi } from '@/services/backup/backup-api';
import { createHttpClient } from '@/services/http-client';

/** What the API client makes of responses that only a proxy or a poor network sends. */

let server: Server;

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function createApi(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const httpClient = createHttpClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  return createBackupApi(httpClient, () => Promise.resolve(new FormData()));
}

test('a response that starts but never ends is abandoned after 15 s', async () => {
  const api = await createApi((_request, response) => response.write('{'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const onOutcome = jest.fn();
  const request = api.pullChanges('token').then(onOutcome);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onOutcome).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;

  expect(onOutcome).toHaveBeenCalledWith({ failure: { cause: 'unreachable' } });
});

test('a dropped connection is unreachable', async () => {
  const api = await createApi((request) => request.socket.destroy());

  expect(await api.pushChanges('token', EMPTY_BATCH)).toEqual({ failure: { cause: 'unreachable' } });
});

test("a proxy's error page is a refusal without a code", async () => {
  const api = await createApi((_request, response) => response.writeHead(502).end('<html>Bad Gateway</html>'));

  expect(await api.pullChanges('token')).toEqual({ failure: { cause: 'refused', status: 502 } });
});

test('a page with status 200 is accepted by no endpoint', async () => {
  const api = await createApi((_request, response) => response.end('<html>Wi-Fi</html>'));

  const outcomes = await Promise.all([
    api.createSession({ provider: 'apple', idToken: 'token', nonce: 'nonce' }),
    api.pullChanges('token'),
    api.pushChanges('token', EMPTY_BATCH),
    api.downloadPhoto('token', 'photo'),
    api.deleteAccount('token'),
  ]);

  expect(outcomes).toEqual(Array(5).fill({ failure: { cause: 'invalidResponse' } }));
});
