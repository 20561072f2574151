import Config from 'react-native-config';
import { readAppConfig } from './config';

jest.mock('react-native-config', () => ({}));

afterEach(() => jest.restoreAllMocks());

it('removes the trailing slash of API_URL', () => {
  Config.API_URL = 'https://shirafu.example/';

  expect(readAppConfig('1.2.3')).toEqual({
    apiUrl: 'https://shirafu.example',
    appVersion: '1.2.3',
  });
});

it('accepts HTTP in a debug build', () => {
  Config.API_URL = 'http://localhost:3000';

  expect(readAppConfig('1.2.3').apiUrl).toBe('http://localhost:3000');
});

it('rejects HTTP in a release build', () => {
  jest.replaceProperty(global, '__DEV__', false);
  Config.API_URL = 'http://localhost:3000';

  expect(() => readAppConfig('1.2.3')).toThrow('Invalid API_URL');
});

it.each([undefined, '', 'shirafu.example', 'https://'])(
  'rejects API_URL=%p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(() => readAppConfig('1.2.3')).toThrow('Invalid API_URL');
  },
);
