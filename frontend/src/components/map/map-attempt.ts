import { create } from 'zustand';
import { onSocketConnect } from '../../services/socket';

/** Rises when every browser map should be opened again. They share one worker, so they must all let go of it together. */
export const useMapAttempt = create(() => 0);

let stopWaiting: (() => void) | undefined;

/** Part of the map's code did not arrive. It is asked for again once the link is back. */
export function noteLostDownload(): void {
  stopWaiting ??= onSocketConnect(() => {
    stopWaiting?.();
    stopWaiting = undefined;
    useMapAttempt.setState((attempt) => attempt + 1);
  });
}
