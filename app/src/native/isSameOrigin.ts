// React Native's `URL` is not standard-compliant: its `origin` can include the query string, and
// its constructor throws on `about:blank#fragment`.
const HTTP_ORIGIN = /^(https?):\/\/([a-z0-9.-]+)(?::(\d+))?(?:[/?#]|$)/;

function parseOrigin(url: string): string | undefined {
  const match = HTTP_ORIGIN.exec(url.toLowerCase());
  if (!match) {
    return undefined;
  }
  const [, scheme, hostname, port] = match;
  const defaultPort = scheme === 'https' ? '443' : '80';
  return `${scheme}://${hostname}:${port ?? defaultPort}`;
}

/** False for any URL that is not http(s) or that contains credentials. */
export function isSameOrigin(url: string, otherUrl: string): boolean {
  const origin = parseOrigin(url);
  return origin !== undefined && origin === parseOrigin(otherUrl);
}
