/** The HTML of the 360° page. It holds three.js, so a browser fetches it only when a 360° video is opened. */
export const loadPanoramaPage = async (): Promise<string> =>
  (await import('@/generated/panorama-page.json')).default.html;
