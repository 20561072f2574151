import { hasSameOrigin } from './urlOrigin';

const API_URL = 'https://api.shirafu.test';

it.each([
  'https://api.shirafu.test/video/#token=1',
  'https://API.Shirafu.test:443/video/',
  'https://api.shirafu.test?lang=ja',
])('accepts %s', url => {
  expect(hasSameOrigin(url, API_URL)).toBe(true);
});

it.each([
  'http://api.shirafu.test/',
  'https://api.shirafu.test:8443/',
  'https://api.shirafu.test:80/',
  'https://api.shirafu.test.other.test/',
  'https://api.shirafu.test@other.test/',
  'https://other.test\\@api.shirafu.test/',
  'https://other.test/https://api.shirafu.test',
  '//api.shirafu.test/',
])('refuses %s', url => {
  expect(hasSameOrigin(url, API_URL)).toBe(false);
});

it('refuses two equal URLs that have no origin', () => {
  expect(hasSameOrigin('about:blank', 'about:blank')).toBe(false);
});
