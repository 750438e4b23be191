import type { WebViewProps } from '@punnet/app/device';
import type { ReactNode, SyntheticEvent } from 'react';

export function FrameWebView({
  url,
  accessibilityLabel,
  onMessage,
  onLoad,
  onError,
}: WebViewProps): ReactNode {
  function connectPage(event: SyntheticEvent<HTMLIFrameElement>): void {
    if (window.simulatedDevice.getState().network !== 'online') {
      onError?.();
      return;
    }
    const ReactNativeWebView = { postMessage: (message: string) => onMessage?.(message) };
    Object.assign(event.currentTarget.contentWindow ?? {}, { ReactNativeWebView });
    onLoad?.();
  }

  return (
    <iframe
      src={url}
      title={accessibilityLabel}
      onLoad={connectPage}
      style={{ flex: 1, border: 0 }}
    />
  );
}
