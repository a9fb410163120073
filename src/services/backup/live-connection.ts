import type { AxiosInstance } from 'axios';

export type LiveListener = {
  /** Called once after connecting, and whenever the account's rows change. */
  onChange: () => void;
  onClose: (reason: 'invalidSession' | 'interrupted') => void;
};

/** Returns the function that closes the connection, after which `listener` is not called. */
export type OpenLiveConnection = (sessionToken: string, listener: LiveListener) => () => void;

const INVALID_SESSION_CLOSE_CODE = 4401;

export function createLiveConnector(httpClient: AxiosInstance): OpenLiveConnection {
  const url = httpClient.getUri({ url: '/sync/changes' }).replace(/^http/, 'ws');
  return (sessionToken, { onChange, onClose }) => {
    const socket = new WebSocket(url);
    // The token is a message and not a part of the URL, which proxies log.
    socket.onopen = () => socket.send(sessionToken);
    socket.onmessage = () => onChange();
    socket.onclose = ({ code }) => onClose(code === INVALID_SESSION_CLOSE_CODE ? 'invalidSession' : 'interrupted');
    return () => {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    };
  };
}
