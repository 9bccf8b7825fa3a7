import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { PanoramaFrameProps } from './types';

/** An opaque origin: the video is fetched with CORS, and mixed-content rules do not apply. */
const PAGE_URL = 'about:blank';

export function PanoramaFrame({ html, ref, onMessage, onError }: PanoramaFrameProps) {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webViewRef.current?.postMessage(message) }), []);

  return (
    <WebView
      ref={webViewRef}
      source={{ html, baseUrl: PAGE_URL }}
      // A URL outside `originWhitelist` opens in the system browser, so all must reach the handler that rejects them.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      allowsInlineMediaPlayback
      allowsPictureInPictureMediaPlayback={false}
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      automaticallyAdjustContentInsets={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={{ backgroundColor: 'black' }}
    />
  );
}
