import { SECOND_MS } from '@ride-hailing/domain/timings';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';
import { isAway } from '../app-state';
import { dismissNotification, showAlert } from '../push-notifications';
import type { Alert, Tune } from './alert';
import tunes from './tunes.json';

const FILES: Record<Tune, number> = {
  offer: require('../../../assets/sounds/offer.wav'),
  notice: require('../../../assets/sounds/notice.wav'),
};

/** The driver chose to go online, so it rings on silent too, over a navigation app's voice. */
export function prepareToRing(): void {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
}

/** It vibrates too, since a haptic tick would go unfelt in a dashboard mount. */
function play(tune: Tune): () => void {
  const { barS, bars } = tunes[tune];
  const player = createAudioPlayer(FILES[tune]);
  player.play();
  Vibration.vibrate([0, 400, barS * SECOND_MS - 400], true);
  let isOver = false;
  const timer = setTimeout(stop, barS * bars * SECOND_MS);
  function stop(): void {
    if (isOver) return;
    isOver = true;
    clearTimeout(timer);
    Vibration.cancel();
    player.pause();
    player.release();
  }
  return stop;
}

function notify(alert: Alert): () => void {
  showAlert(alert);
  return () => dismissNotification(alert.id);
}

/**
 * Rings in the app, or as a notification while the app is away. An offer follows the driver in and out of the app;
 * a notice is over once its screen has been seen. Returns the function that stops it.
 */
export function ring(alert: Alert): () => void {
  const begin = (): (() => void) => (isAway() ? notify(alert) : play(alert.tune));
  let wasAway = isAway();
  let silence = begin();
  const moves = AppState.addEventListener('change', () => {
    if (isAway() === wasAway) return;
    wasAway = isAway();
    silence();
    if (alert.tune === 'offer') silence = begin();
    else moves.remove();
  });
  return () => {
    moves.remove();
    silence();
  };
}
