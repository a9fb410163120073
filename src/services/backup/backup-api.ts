import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { isJsonObject } from '@/lib/notebook/row-validation';
import type { RowBatch } from '@/lib/notebook/rows';
import { isPulledPage, type PulledPage } from '@/lib/sync/pulled-page';
import type { components } from '../api-schema.generated';
import type { JpegBytes } from '../photo-files';
import { readEmptyOutcome, readOutcome, type ApiOutcome } from './api-outcome';

export type SessionRequest = components['schemas']['SessionRequest'];
export type SessionResponse = components['schemas']['SessionResponse'];

/** One function per endpoint. None rejects. */
export type BackupApi = {
  createSession(request: SessionRequest): Promise<ApiOutcome<SessionResponse>>;
  deleteSession(sessionToken: string): Promise<ApiOutcome>;
  deleteAccount(sessionToken: string): Promise<ApiOutcome>;
  /** Without `cursor`, pulls from the start. */
  pullChanges(sessionToken: string, cursor?: string): Promise<ApiOutcome<PulledPage>>;
  pushChanges(sessionToken: string, batch: RowBatch): Promise<ApiOutcome>;
  uploadPhoto(sessionToken: string, photoId: string, fileUri: string): Promise<ApiOutcome>;
  downloadPhoto(sessionToken: string, photoId: string): Promise<ApiOutcome<JpegBytes>>;
};

/** Returns a multipart form whose `file` field is the JPEG at `fileUri`. */
export type CreatePhotoForm = (fileUri: string) => Promise<FormData>;

/** The usual deadline would never let a photo of 1 MB through a connection under 550 kbit/s. */
export const PHOTO_DEADLINE_MS = 120_000;

function createAuthorizedConfig(sessionToken: string, config: AxiosRequestConfig = {}): AxiosRequestConfig {
  // An idle device repeats the same pull URL, which the platform's HTTP cache must neither store nor answer.
  return { ...config, headers: { Authorization: `Bearer ${sessionToken}`, 'Cache-Control': 'no-cache, no-store' } };
}

function parseSessionResponse(body: unknown): SessionResponse | undefined {
  if (!isJsonObject(body) || typeof body.sessionToken !== 'string' || typeof body.accountId !== 'string')
    return undefined;
  return { sessionToken: body.sessionToken, accountId: body.accountId };
}

// A photo file is never fetched twice, so a body without the JPEG start marker must not be saved.
function parseJpeg(body: unknown): JpegBytes | undefined {
  const bytes = new Uint8Array(body as ArrayBuffer);
  return bytes[0] === 0xff && bytes[1] === 0xd8 ? bytes : undefined;
}

export function createBackupApi(httpClient: AxiosInstance, createPhotoForm: CreatePhotoForm): BackupApi {
  return {
    createSession: (request) => readOutcome(httpClient.post('/sessions', request), parseSessionResponse),

    deleteSession: (token) => readEmptyOutcome(httpClient.delete('/sessions/current', createAuthorizedConfig(token))),

    deleteAccount: (token) => readEmptyOutcome(httpClient.delete('/account', createAuthorizedConfig(token))),

    pullChanges(token, cursor) {
      const request = httpClient.get('/sync', createAuthorizedConfig(token, { params: { since: cursor } }));
      return readOutcome(request, (body) => (isPulledPage(body) ? body : undefined));
    },

    pushChanges(token, batch) {
      const body: components['schemas']['PushRequest'] = batch;
      return readEmptyOutcome(httpClient.put('/sync', body, createAuthorizedConfig(token)));
    },

    uploadPhoto(token, photoId, fileUri) {
      const config = createAuthorizedConfig(token, { timeout: PHOTO_DEADLINE_MS });
      return readEmptyOutcome(
        createPhotoForm(fileUri).then((form) => httpClient.putForm(`/photos/${photoId}`, form, config)),
      );
    },

    downloadPhoto(token, photoId) {
      const config = createAuthorizedConfig(token, { timeout: PHOTO_DEADLINE_MS, responseType: 'arraybuffer' });
      return readOutcome(httpClient.get(`/photos/${photoId}`, config), parseJpeg);
    },
  };
}
