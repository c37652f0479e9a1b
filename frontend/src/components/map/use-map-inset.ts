import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapInset } from './map-types';

interface MeasuredInset {
  inset: MapInset;
  /** For `MapOverlay`'s `onLayout`. */
  onTopLayout: (event: LayoutChangeEvent) => void;
  /** For `Sheet`'s `onHeightChange`. */
  onSheetHeight: (height: number) => void;
}

/** Measures what covers a map. */
export function useMapInset(): MeasuredInset {
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  return {
    inset: { top, bottom },
    onTopLayout: ({ nativeEvent }) => setTop(Math.round(nativeEvent.layout.height)),
    onSheetHeight: setBottom,
  };
}
