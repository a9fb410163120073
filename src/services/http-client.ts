import axios, { type AxiosInstance } from 'axios';

export const REQUEST_DEADLINE_MS = 15_000;

/** Creates the app's one axios instance. */
export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: serverUrl, timeout: REQUEST_DEADLINE_MS });
}
