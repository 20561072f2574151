import { buildVideoPageUrl, parseVideoPageMessage } from './videoPage';

it('puts the encoded token and the options in the URL fragment', () => {
  const url = buildVideoPageUrl(
    { url: 'https://api.shirafu.test/video/', token: 'a&b' },
    { language: 'ja', selfViewTop: 134.6 },
  );

  expect(url).toBe(
    'https://api.shirafu.test/video/#token=a%26b&lang=ja&selfViewTop=135',
  );
});

it('ignores a message that is not JSON', () => {
  expect(parseVideoPageMessage('undefined')).toBeNull();
});
