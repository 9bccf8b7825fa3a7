import type { PageCommand } from '../lib/panorama/messages';
import { listenForCommands, postEvent } from './bridge';
import { bindPointerInput } from './input';
import { createViewController, type ViewController } from './view-controller';

// Entry point of the 360° page. tools/panorama-page.ts bundles it for a WebView or a sandboxed iframe.

const video = document.createElement('video');
video.crossOrigin = 'anonymous';
video.playsInline = true;
video.loop = true;
const canvas = document.createElement('canvas');
document.body.append(video, canvas);

let viewController: ViewController | undefined;

function postStatus() {
  const isPlaying = !video.paused;
  const isBuffering = video.readyState < (isPlaying ? video.HAVE_FUTURE_DATA : video.HAVE_CURRENT_DATA);
  postEvent({ type: 'status', isPlaying, isBuffering, positionS: video.currentTime });
}

function playMuted() {
  video.muted = true;
  video.play().catch(postStatus);
}

function playVideo() {
  video.muted = false;
  video.play().catch((error: DOMException) => {
    if (error.name !== 'NotAllowedError') return;
    // Safari allows audio only after a user gesture inside this frame.
    playMuted();
    addEventListener('pointerup', () => (video.muted = false), { once: true });
  });
}

async function startRendering(reduceMotion: boolean): Promise<ViewController> {
  const { createRenderer } = await import('./renderer');
  const renderer = createRenderer(canvas, video);
  const controller = createViewController(renderer, reduceMotion);

  function handleFirstFrame() {
    video.pause();
    renderer.updateTexture();
    controller.renderNow();
    postEvent({ type: 'loaded', durationS: video.duration });
    video.requestVideoFrameCallback(handleNextFrame);
  }

  function handleNextFrame() {
    controller.requestRender();
    video.requestVideoFrameCallback(handleNextFrame);
  }

  function releaseResources() {
    video.removeAttribute('src');
    video.load();
    renderer.dispose();
  }

  video.requestVideoFrameCallback(handleFirstFrame);
  // Compiles the shaders while the video downloads.
  controller.renderNow();
  bindPointerInput(canvas, controller);
  canvas.addEventListener('webglcontextlost', () => postEvent({ type: 'error' }));
  addEventListener('resize', controller.requestRender);
  addEventListener('pagehide', releaseResources);
  return controller;
}

function loadVideo(url: string, reduceMotion: boolean) {
  // Evaluating three.js and creating the WebGL context block the main thread, so the video request is sent first.
  video.addEventListener('loadstart', async () => {
    try {
      viewController = await startRendering(reduceMotion);
    } catch {
      postEvent({ type: 'unsupported' });
    }
  });
  video.src = url;
  // iOS decodes no frame before `play()`. The first frame pauses the video until the app sends `play`.
  playMuted();
}

function handleCommand(command: PageCommand) {
  switch (command.type) {
    case 'load':
      return loadVideo(command.url, command.reduceMotion);
    case 'play':
      return playVideo();
    case 'pause':
      return video.pause();
    case 'seek':
      video.currentTime = command.positionS;
      return;
    case 'recentre':
      return viewController?.resetView();
    case 'step':
      return viewController?.stepView(command.delta);
    case 'move':
      return viewController?.moveView(command.delta);
  }
}

for (const eventName of ['play', 'pause', 'playing', 'waiting', 'canplay', 'timeupdate']) {
  video.addEventListener(eventName, postStatus);
}
video.addEventListener('error', () => postEvent({ type: 'error' }));

listenForCommands(handleCommand);
postEvent({ type: 'ready' });
