/** Presses `startButton` and returns a handle to the audio element, once it has played for a while. */
export const startAudio = async (page, startButton) => {
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.playingAudio = this;
      return play.call(this);
    };
  });
  await startButton.tap();
  await page.waitForFunction(() => window.playingAudio?.currentTime > 0.5);
  return page.evaluateHandle(() => window.playingAudio);
};
