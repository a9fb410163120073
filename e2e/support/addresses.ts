export const SERVER_PORT = Number(process.env.E2E_SERVER_PORT ?? 8765);
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

export const PREVIEW_PORT = 8766;
/** Set `PREVIEW_URL` to use a running preview instead of exporting one. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://127.0.0.1:${PREVIEW_PORT}`;
