import { useReach } from '../../store/reach';
import type { Alert } from './alert';
import tunes from './tunes.json';

const LEVEL = 0.5;
const FADED = 0.01;

let audio: AudioContext | undefined;

/** A browser refuses sound and vibration, with an error, on a page that has had no tap yet, as after a reload. */
function mayRing(): boolean {
  return navigator.userActivation?.hasBeenActive ?? true;
}

function wake(): AudioContext {
  audio ??= new AudioContext();
  audio.resume().catch(() => undefined);
  return audio;
}

function onTap(): void {
  wake();
  useReach.setState({ needsTap: false });
}

/** Safari opens its sound only during a tap, and closes it again for a phone call. */
export function prepareToRing(): void {
  useReach.setState({ needsTap: !mayRing() });
  document.addEventListener('click', onTap);
}

/** Plays the tune from its notes, so that it needs no download. A hidden tab sounds too. */
export function ring({ tune }: Alert): () => void {
  if (!mayRing()) return () => undefined;
  const context = wake();
  const { notesHz, stepS, fadeS, barS, bars } = tunes[tune];
  const output = new GainNode(context, { gain: LEVEL });
  output.connect(context.destination);
  for (let bar = 0; bar < bars; bar++) {
    notesHz.forEach((frequency, index) => {
      const at = context.currentTime + bar * barS + index * stepS;
      const note = new OscillatorNode(context, { type: 'triangle', frequency });
      const fade = new GainNode(context);
      fade.gain.setValueAtTime(1, at).exponentialRampToValueAtTime(FADED, at + fadeS);
      note.connect(fade).connect(output);
      note.start(at);
      note.stop(at + fadeS);
    });
  }
  navigator.vibrate?.([400, 200, 400]);
  return () => output.disconnect();
}
