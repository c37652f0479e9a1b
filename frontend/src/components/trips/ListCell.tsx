import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A browser reports a cell's size a moment late, to the handler that the cell had when it was measured.
 * FlashList throws if that handler's row is gone by then, so this calls the present one.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
  }, [onLayout]);
  return <View {...view} onLayout={(event) => handler.current?.(event)} />;
}
