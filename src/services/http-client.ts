import axios, { type AxiosInstance, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

export const REQUEST_DEADLINE_MS = 15_000;

// On iOS `timeout` is an idle timeout, which a slowly arriving response never reaches. An abort makes it a deadline.
async function sendWithDeadline(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), config.timeout);
  try {
    return await axios.getAdapter(axios.defaults.adapter)({ ...config, signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

/** Creates the app's one axios instance. Its `timeout` covers the whole request, up to the response's last byte. */
export function createHttpClient(serverUrl: string): AxiosInstance {
  return axios.create({ baseURL: serverUrl, timeout: REQUEST_DEADLINE_MS, adapter: sendWithDeadline });
}
