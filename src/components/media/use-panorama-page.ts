import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useLook } from '@/hooks/use-look';
import { readJson } from '@/lib/json';
import { pageEventSchema, type PageCommand } from '@/lib/panorama/messages';
import { INITIAL_VIEW } from '@/lib/panorama/view';
import { useServices } from '@/services/context';
import type { LoadRequest, MediaControls } from '@/store/video-playback';
import type { FrameHandle } from './panorama-frame/types';

/** Loads the HTML of the 360° page and connects its message protocol to `request`. */
export function usePanoramaPage(requestId: number, request: LoadRequest | undefined) {
  const { loadPanoramaPage } = useServices();
  const { reduceMotion } = useLook();
  const frameRef = useRef<FrameHandle>(null);
  const [html, setHtml] = useState<string>();
  const [readyRequestId, setReadyRequestId] = useState<number>();
  const [bearing, setBearing] = useState(INITIAL_VIEW.bearing);

  // Runs in parallel with the signed URL request, and again for each `request` until it succeeds.
  useEffect(() => {
    if (!html) loadPanoramaPage().then(setHtml, () => request?.onError());
  }, [html, request, loadPanoramaPage]);

  const sendCommand = (command: PageCommand) => frameRef.current?.postMessage(JSON.stringify(command));
  const controls: MediaControls = {
    play: () => sendCommand({ type: 'play' }),
    pause: () => sendCommand({ type: 'pause' }),
    seek: (positionS) => sendCommand({ type: 'seek', positionS }),
  };

  // The page starts up while the signed URL is fetched, and either can finish first.
  const sendLoadCommand = useEffectEvent((url: string) => sendCommand({ type: 'load', url, reduceMotion }));
  const isPageReady = readyRequestId === requestId;
  useLayoutEffect(() => {
    if (isPageReady && request) sendLoadCommand(request.url);
  }, [isPageReady, request]);

  function handleMessage(message: string) {
    const event = readJson(pageEventSchema, message);
    switch (event?.type) {
      case 'ready':
        setBearing(INITIAL_VIEW.bearing);
        return setReadyRequestId(requestId);
      case 'loaded':
        return request?.onLoad(controls, event.durationS);
      case 'status': {
        const { isPlaying, isBuffering, positionS } = event;
        return request?.onStatus({ isPlaying, isBuffering, positionS });
      }
      case 'bearing':
        return setBearing(event.bearing);
      case 'error':
        return request?.onError();
      case 'unsupported':
        return request?.onUnsupported();
    }
  }

  return { html, frameRef, bearing, sendCommand, handleMessage };
}
