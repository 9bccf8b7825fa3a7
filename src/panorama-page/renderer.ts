import {
  LinearSRGBColorSpace,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  SphereGeometry,
  VideoTexture,
  WebGLRenderer,
} from 'three';
import { getVerticalFieldOfView, type Size, type View } from '../lib/panorama/view';
import { RADIANS } from '../lib/pose';

/** The visible part of the video has fewer pixels than a phone's screen, so a higher ratio only costs battery. */
const MAX_PIXEL_RATIO = 2;

/** Renders `video` on the inside of a sphere. Throws if WebGL 2 is unavailable. */
export function createRenderer(canvas: HTMLCanvasElement, video: HTMLVideoElement) {
  const renderer = new WebGLRenderer({ canvas, depth: false });
  // The material is unlit, so the video's colours pass through without conversion.
  renderer.outputColorSpace = LinearSRGBColorSpace;
  const texture = new VideoTexture(video);
  // The negative scale turns the faces inwards without mirroring. `phiStart` puts the centre column at bearing 0.
  const geometry = new SphereGeometry(10, 64, 32, Math.PI / 2).scale(-1, 1, 1);
  const sphere = new Mesh(geometry, new MeshBasicMaterial({ map: texture }));
  const camera = new PerspectiveCamera();
  let bufferSize: Size | undefined;

  return {
    updateTexture() {
      texture.needsUpdate = true;
    },
    renderView(view: View, size: Size) {
      if (size.width !== bufferSize?.width || size.height !== bufferSize.height) {
        renderer.setDrawingBufferSize(size.width, size.height, Math.min(devicePixelRatio, MAX_PIXEL_RATIO));
        bufferSize = size;
      }
      camera.aspect = size.width / size.height;
      camera.fov = getVerticalFieldOfView(view, size);
      camera.updateProjectionMatrix();
      camera.rotation.set(view.pitch * RADIANS, -view.bearing * RADIANS, 0, 'YXZ');
      renderer.render(sphere, camera);
    },
    dispose() {
      texture.dispose();
      renderer.dispose();
      renderer.forceContextLoss();
    },
  };
}

export type Renderer = ReturnType<typeof createRenderer>;
