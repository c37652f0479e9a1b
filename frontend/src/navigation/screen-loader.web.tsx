import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { LoadFailure } from '../components/kit/EmptyState';
import { Screen } from '../components/kit/Screen';
import { Skeleton } from '../components/kit/Skeleton';
import { useIsOffline } from '../store/connection';
import type { LaterScreens } from './later-screens';

// Not React.lazy, which would remember a failed download for good.
const useDownload = create<{ screens?: LaterScreens; hasFailed: boolean }>(() => ({ hasFailed: false }));

export function loadLaterScreens(): void {
  useDownload.setState({ hasFailed: false });
  import('./later-screens').then(
    ({ LATER_SCREENS }) => useDownload.setState({ screens: LATER_SCREENS }),
    () => useDownload.setState({ hasFailed: true }),
  );
}

function Downloading(): ReactElement {
  const hasFailed = useDownload((download) => download.hasFailed);
  const isOffline = useIsOffline();
  useEffect(loadLaterScreens, [isOffline]);
  // When all else answers, the file was replaced by a new release, which only a reload brings.
  const retry = isOffline ? loadLaterScreens : (): void => window.location.reload();
  return (
    <Screen>{hasFailed ? <LoadFailure error="OFFLINE" onRetry={retry} /> : <Skeleton rows={3} />}</Screen>
  );
}

export function laterScreen(name: keyof LaterScreens): ComponentType {
  return function LaterScreen(props: object): ReactElement {
    const Loaded = useDownload((download) => download.screens?.[name]) as ComponentType | undefined;
    return Loaded ? <Loaded {...props} /> : <Downloading />;
  };
}
