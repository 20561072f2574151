import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  CameraViewProps,
  InlinePickerProps,
  WebViewProps,
} from '../device/DeviceAdapters';
import { phone } from './fakePhone';

export function FakeCameraView(props: CameraViewProps) {
  useImperativeHandle(props.ref, () => ({
    capturePhoto: async () => '/tmp/capture.jpg',
  }));

  useEffect(() => {
    phone.camera = props;
    return () => {
      phone.camera = null;
    };
  });

  useEffect(() => {
    if (props.isActive && phone.canCameraStart) {
      phone.camera?.onStarted({ hasTorch: true });
    }
  }, [props.isActive]);

  return null;
}

export function FakeWebView(props: WebViewProps) {
  useImperativeHandle(props.ref, () => ({
    postMessage: message => phone.webViewMessages.push(JSON.parse(message)),
  }));

  useEffect(() => {
    phone.webView = props;
    return () => {
      phone.webView = null;
    };
  });

  useEffect(() => {
    phone.loadedUrls.push(props.url);
    phone.webViewMessages = [];
  }, [props.url]);

  return <View aria-label={props.accessibilityLabel} />;
}

export function FakeInlinePicker({ onChange }: InlinePickerProps) {
  return (
    <Pressable
      role="button"
      aria-label="Picker wheel"
      onPress={() => onChange(phone.pickerResult!)}
    />
  );
}
