// Read once at start, because navigation drops the query string. A development build on a phone has no location.
const parameters = new URLSearchParams(globalThis.location?.search);

export function getPreviewParameter(name: string): string | undefined {
  return parameters.get(name) ?? undefined;
}
