/** Exposes the audio element that last played as `window.audio`, since the app never attaches it to the document. */
export const exposeAudioElement = (page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      window.audio = this;
      return play.call(this);
    };
  });
