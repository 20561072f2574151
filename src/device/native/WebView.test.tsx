import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from './WebView';

const PAGE_URL = 'https://shirafu.example/video/#token=abc';
const mockPostMessage = jest.fn();

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView: ({ ref, ...props }) => {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View {...props} />;
    },
  };
});

function renderWebView() {
  const props = {
    ref: createRef(),
    url: PAGE_URL,
    accessibilityLabel: 'Video call',
    onMessage: jest.fn(),
    onError: jest.fn(),
  };
  render(<WebView {...props} />);
  return props;
}

function getNativeProps() {
  return screen.getByLabelText('Video call').props;
}

it('allows inline playback and capture without a gesture or a second prompt', () => {
  renderWebView();

  expect(getNativeProps()).toMatchObject({
    allowsInlineMediaPlayback: true,
    mediaPlaybackRequiresUserAction: false,
    mediaCapturePermissionGrantType: 'grantIfSameHostElseDeny',
  });
});

it('keeps the source identity across renders', () => {
  const props = renderWebView();
  const initialSource = getNativeProps().source;

  screen.rerender(<WebView {...props} onMessage={jest.fn()} />);

  expect(getNativeProps().source).toBe(initialSource);
});

it('sends every origin to the navigation guard instead of the browser', () => {
  renderWebView();

  expect(getNativeProps().originWhitelist).toEqual(['*']);
});

it.each([
  [PAGE_URL, true],
  ['http://shirafu.example/video/', false],
  ['https://shirafu.example:8443/video/', false],
  ['https://shirafu.example.other.example/', false],
  ['https://shirafu.example@other.example/', false],
  ['tel:0312345678', false],
])('answers a navigation to %s with %s', (url, isAllowed) => {
  renderWebView();

  expect(getNativeProps().onShouldStartLoadWithRequest({ url })).toBe(
    isAllowed,
  );
});

it('passes a page message to onMessage', () => {
  const { onMessage } = renderWebView();

  getNativeProps().onMessage({ nativeEvent: { data: '{"type":"ready"}' } });

  expect(onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('posts a message to the page', () => {
  const { ref } = renderWebView();

  ref.current.postMessage('{"type":"flip_camera"}');

  expect(mockPostMessage).toHaveBeenCalledWith('{"type":"flip_camera"}');
});

it.each([
  'onError',
  'onHttpError',
  'onRenderProcessGone',
  'onContentProcessDidTerminate',
])('reports %s as an error', eventName => {
  const { onError } = renderWebView();

  getNativeProps()[eventName]({ nativeEvent: {} });

  expect(onError).toHaveBeenCalledTimes(1);
});
