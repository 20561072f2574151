import { useImperativeHandle, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';
import { hasSameOrigin } from '../../domain/urlOrigin';
import type { WebViewProps } from '../DeviceAdapters';

/** A URL outside originWhitelist bypasses onShouldStartLoadWithRequest and opens in the browser. */
const ALL_ORIGINS = ['*'];

/** Covers the untranslated error pages of the library and of Android. */
function renderErrorOverlay(): ReactElement {
  return <View style={[StyleSheet.absoluteFill, styles.errorOverlay]} />;
}

export function WebView({
  ref,
  url,
  accessibilityLabel,
  onMessage,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<NativeWebView>(null);
  const source = useMemo(() => ({ uri: url }), [url]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: message => webViewRef.current?.postMessage(message),
    }),
    [],
  );

  const handleError = (): void => onError();

  return (
    <NativeWebView
      ref={webViewRef}
      source={source}
      style={styles.webView}
      accessibilityLabel={accessibilityLabel}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      mediaCapturePermissionGrantType="grantIfSameHostElseDeny"
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => hasSameOrigin(request.url, url)}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      webviewDebuggingEnabled={__DEV__}
      renderError={renderErrorOverlay}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
  errorOverlay: { backgroundColor: 'black' },
});
