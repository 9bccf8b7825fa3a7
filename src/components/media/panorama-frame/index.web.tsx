import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { PageCommand } from '@/lib/panorama/messages';
import { getKeyDelta } from '@/lib/panorama/view';
import type { PanoramaFrameProps } from './types';

// A sandboxed frame has an opaque origin, which only the wildcard matches.
const postToFrame = (iframe: HTMLIFrameElement | null, message: string) =>
  iframe?.contentWindow?.postMessage(message, '*');

export function PanoramaFrame({ html, title, ref, onMessage }: PanoramaFrameProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({ postMessage: (message) => postToFrame(iframeRef.current, message) }), []);

  // A layout effect subscribes before the page can post its first event.
  useLayoutEffect(() => {
    function handleMessage({ source, data }: MessageEvent) {
      if (source === iframeRef.current?.contentWindow) onMessage(String(data));
    }
    addEventListener('message', handleMessage);
    return () => removeEventListener('message', handleMessage);
  }, [onMessage]);

  // The frame never has the focus, so keys that the seek bar and the description do not use are forwarded to it.
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const delta = getKeyDelta(event);
      const scrollsDescription = delta?.pitch !== undefined && document.activeElement?.role === 'region';
      if (!delta || event.defaultPrevented || scrollsDescription) return;
      event.preventDefault();
      postToFrame(iframeRef.current, JSON.stringify({ type: 'step', delta } satisfies PageCommand));
    }
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, []);

  return (
    <iframe
      ref={iframeRef}
      srcDoc={html}
      title={title}
      sandbox="allow-scripts"
      allow="autoplay *"
      tabIndex={-1}
      style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
    />
  );
}
