import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useConfig } from '../hooks/server-data';
import { useSession } from '../store/session';
import { restoreSavedStores } from '../store/session-stores';
import { watchConnectivity } from './connectivity';
import { startCrashReports } from './crash-reports';
import { rememberDsn } from './launch-crashes';
import { runLiveSession } from './live-session';
import { keepQueriesSaved, queryClient } from './query-client';

/** Reads back what the phone saved, then shows its children and keeps them in step with the server. */
export function AppServices({ children }: PropsWithChildren): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);
  const userId = useSession((state) => state.user?.id);

  useEffect(watchConnectivity, []);

  useEffect(() => {
    const [stopSaving, queriesRestored] = keepQueriesSaved();
    void Promise.allSettled([restoreSavedStores(), queriesRestored]).then(() => setIsRestored(true));
    return stopSaving;
  }, []);

  useEffect(() => (isRestored && userId ? runLiveSession() : undefined), [isRestored, userId]);

  if (!isRestored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <CrashReports />
      {children}
    </QueryClientProvider>
  );
}

function CrashReports(): null {
  const dsn = useConfig().data?.sentryDsn;
  useEffect(() => {
    if (dsn !== undefined) rememberDsn(dsn);
    if (dsn) startCrashReports(dsn);
  }, [dsn]);
  return null;
}
