import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { WebViewProps } from '../services/device';
import { isSameOrigin } from './isSameOrigin';

// The library opens any URL outside `originWhitelist` in another app. Matching every URL leaves
// the decision to `onShouldStartLoadWithRequest`.
const ALL_ORIGINS = ['*'];

export function NativeWebView({
  url,
  accessibilityLabel,
  onMessage,
  onLoad,
  onError,
}: WebViewProps): ReactElement {
  const failedUrl = useRef<string | null>(null);

  function handleError(): void {
    failedUrl.current = url;
    onError?.();
  }

  function handleLoad(): void {
    // The library also emits a load event for the body of an HTTP error response.
    if (failedUrl.current !== url) {
      onLoad?.();
    }
  }

  function handleMessage({ nativeEvent }: WebViewMessageEvent): void {
    if (isSameOrigin(nativeEvent.url, url)) {
      onMessage?.(nativeEvent.data);
    }
  }

  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={request => isSameOrigin(request.url, url)}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      // Pages are given the font scale, which Android would otherwise apply a second time.
      textZoom={100}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      bounces={false}
      overScrollMode="never"
      onMessage={handleMessage}
      onLoad={handleLoad}
      onError={handleError}
      onHttpError={handleError}
      onRenderProcessGone={handleError}
      onContentProcessDidTerminate={handleError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
