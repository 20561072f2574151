/** Matches scheme, host and port. A URL with credentials or a backslash in its authority does not match. */
const ORIGIN_PATTERN =
  /^https?:\/\/(?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d+)?(?=[/?#]|$)/;

const DEFAULT_PORT_PATTERN = /^(http:.*):80$|^(https:.*):443$/;

/** React Native's `URL` is not a conforming parser, so it must not decide an origin check. */
function parseOrigin(url: string): string | undefined {
  const origin = ORIGIN_PATTERN.exec(url.toLowerCase())?.[0];
  return origin?.replace(DEFAULT_PORT_PATTERN, '$1$2');
}

export function hasSameOrigin(firstUrl: string, secondUrl: string): boolean {
  const firstOrigin = parseOrigin(firstUrl);
  return firstOrigin !== undefined && firstOrigin === parseOrigin(secondUrl);
}
