import { isAxiosError, type AxiosResponse } from 'axios';
import type { components } from '../api-schema.generated';

export type ErrorCode = components['schemas']['ErrorCode'];

export type ApiFailure =
  /** No response arrived before the deadline. The server may still have applied the request. */
  | { cause: 'unreachable' }
  /** `code` is absent when the body is not the server's JSON error: a proxy's page, or a binary response. */
  | { cause: 'refused'; status: number; code?: ErrorCode }
  | { cause: 'invalidResponse' };

export type ApiOutcome<Value = undefined> = { value: Value; failure?: undefined } | { failure: ApiFailure };

type ErrorBody = Partial<components['schemas']['ErrorResponse']> | null | undefined;

function classifyError(error: unknown): ApiFailure {
  if (!isAxiosError<ErrorBody>(error) || !error.response || error.response.status < 300)
    return { cause: 'unreachable' };
  return { cause: 'refused', status: error.response.status, code: error.response.data?.error?.code };
}

/** Never rejects. `parseBody` returns undefined for a body that the endpoint does not send. */
export async function readOutcome<Value>(
  request: Promise<AxiosResponse<unknown>>,
  parseBody: (body: unknown) => Value | undefined,
): Promise<ApiOutcome<Value>> {
  try {
    const value = parseBody((await request).data);
    return value === undefined ? { failure: { cause: 'invalidResponse' } } : { value };
  } catch (error) {
    return { failure: classifyError(error) };
  }
}

/** Accepts only 204, so that a proxy's 200 page never counts as an acknowledgement. */
export async function readEmptyOutcome(request: Promise<AxiosResponse<unknown>>): Promise<ApiOutcome> {
  try {
    return (await request).status === 204 ? { value: undefined } : { failure: { cause: 'invalidResponse' } };
  } catch (error) {
    return { failure: classifyError(error) };
  }
}
