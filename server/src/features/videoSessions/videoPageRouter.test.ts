import { expect, it } from 'vitest';
import { createTestApp } from '../../../test/testApp.js';

const app = await createTestApp({
  CONSOLE_ORIGINS: 'https://console.example.com',
});
const pageUrl = `${app.url}/video/`;

async function fetchScript(encoding: string) {
  const html = await (await fetch(pageUrl)).text();
  const scriptName = /<script src="(.+?)"/.exec(html)?.[1];
  return fetch(`${pageUrl}${scriptName}`, {
    method: 'HEAD',
    headers: { 'Accept-Encoding': encoding },
  });
}

it('restricts the page to its own server and the configured consoles', async () => {
  const { headers } = await fetch(pageUrl);

  expect(headers.get('Content-Security-Policy')?.split(';')).toEqual([
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "connect-src 'self' wss://shirafu.example.com",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'self' https://console.example.com",
  ]);
});

it('allows the camera and microphone for its own origin only', async () => {
  const { headers } = await fetch(pageUrl);

  expect(headers.get('Permissions-Policy')).toContain(
    'camera=(self), microphone=(self)',
  );
});

it('makes clients revalidate the HTML', async () => {
  const { headers } = await fetch(pageUrl);

  expect(headers.get('Cache-Control')).toBe('no-cache');
});

it('lets clients cache the script permanently', async () => {
  const { headers } = await fetchScript('br');

  expect(headers.get('Cache-Control')).toContain('immutable');
});

it.each(['br', 'gzip'])(
  'serves the script in under 20 KB with %s',
  async encoding => {
    const { headers } = await fetchScript(encoding);

    expect(headers.get('Content-Encoding')).toBe(encoding);
    expect(Number(headers.get('Content-Length'))).toBeLessThan(20_000);
  },
);
