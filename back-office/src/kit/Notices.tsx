import { SECOND_MS } from '@ride-hailing/domain/timings';
import type { ReactNode } from 'react';
import { create } from 'zustand';

const SHOWN_MS = 4 * SECOND_MS;
const useNotice = create<{ text?: string; timer?: number }>(() => ({}));

export function clearNotice(): void {
  clearTimeout(useNotice.getState().timer);
  useNotice.setState({ text: undefined });
}

export function notify(text: string): void {
  clearNotice();
  useNotice.setState({ text, timer: setTimeout(clearNotice, SHOWN_MS) });
}

export function Notices(): ReactNode {
  const { text } = useNotice();
  return (
    <div className="notices" role="status">
      {text && <p>{text}</p>}
    </div>
  );
}
