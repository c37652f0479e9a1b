import type { Page } from '@playwright/test';

/** Taps what the page plays from now on. Resolves to a function that says whether any sound is coming out. */
export async function listenTo(page: Page): Promise<() => Promise<boolean>> {
  const isSounding = await page.evaluateHandle(() => {
    let meter: AnalyserNode | undefined;
    const connect: (this: AudioNode, target: AudioNode) => AudioNode = AudioNode.prototype.connect;
    Object.assign(AudioNode.prototype, {
      connect(this: AudioNode, target: AudioNode) {
        // The widest window, most of a second, so that the rests between bars are not taken for silence.
        if (target instanceof AudioDestinationNode) {
          connect.call(this, (meter ??= new AnalyserNode(this.context, { fftSize: 32_768 })));
        }
        return connect.call(this, target);
      },
    });
    return () => {
      const samples = new Float32Array(32_768);
      meter?.getFloatTimeDomainData(samples);
      return samples.some((level) => Math.abs(level) > 0.005);
    };
  });
  return () => isSounding.evaluate((read) => read());
}
