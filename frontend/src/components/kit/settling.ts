import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { SETTLING_MS } from './settling-time';

const useScene = create(() => ({ changes: 0 }));

/** Call it when controls that were already mounted are uncovered, as by going back or closing a dialog. */
export function noteSceneChange(): void {
  useScene.setState(({ changes }) => ({ changes: changes + 1 }));
}

/** True for a moment after a control appears, is uncovered, or comes to stand for another `action`. */
export function useIsSettling(action = ''): boolean {
  const current = `${useScene((scene) => scene.changes)} ${action}`;
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(current), SETTLING_MS);
    return (): void => clearTimeout(timer);
  }, [current]);
  return settled !== current;
}
