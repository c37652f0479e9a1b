import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useConfig } from '../hooks/server-data';
import { holdServices } from './app-services';
import { startCrashReports } from './crash-reports';
import { rememberDsn } from './launch-crashes';
import { queryClient } from './query-client';

/** Reads back what the phone saved, then shows its children and keeps them in step with the server. */
export function AppServices({ children }: PropsWithChildren): ReactElement | null {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const { ready, release } = holdServices();
    void ready.then(() => setIsRestored(true));
    return release;
  }, []);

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
