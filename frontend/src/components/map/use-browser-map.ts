import type { Point } from '@ride-hailing/domain/geo';
import { cityAt } from '@ride-hailing/domain/service-area';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useCities } from '../../hooks/server-data';
import { fetchMapSources } from '../../services/api/areas';
import type { BrowserMap, BrowserMapSettings } from './browser-map';
import { noteLostDownload, useMapAttempt } from './map-attempt';
import type { SurfaceProps } from './map-types';

/** Loads MapLibre and opens a map in the container. A failure, such as no WebGL, goes to the error boundary. */
export function useBrowserMap(
  containerRef: RefObject<HTMLElement | null>,
  props: SurfaceProps,
): { browserMap: BrowserMap | null; credit: string | undefined } {
  const { t } = useTranslation();
  const { data: cities = [] } = useCities();
  const { data: sources, isFetched } = useQuery({ queryKey: ['map-sources'], queryFn: fetchMapSources });
  const [browserMap, setBrowserMap] = useState<BrowserMap | null>(null);
  const attempt = useMapAttempt();
  const [failure, setFailure] = useState<{ error: unknown }>();

  const hasStreetsAt = (point: Point): boolean =>
    sources?.citiesWithStreets.some((cityId) => cityId === cityAt(cities, point)?.id) ?? false;
  const settings = useEffectEvent((): BrowserMapSettings => ({
    ...props,
    title: t('map.title'),
    hasStreetsAt,
    onWorkerLost: noteLostDownload,
  }));

  useEffect(() => {
    if (!isFetched) return undefined;
    let opened: BrowserMap | undefined;
    let wanted = true;
    import('./browser-map')
      .then(({ openBrowserMap }) => {
        const container = containerRef.current;
        if (wanted && container) opened = openBrowserMap(container, sources, () => settings(), setBrowserMap);
      }, noteLostDownload)
      .catch((error: unknown) => setFailure({ error }));
    return (): void => {
      wanted = false;
      setBrowserMap(null);
      opened?.close();
    };
  }, [containerRef, sources, isFetched, attempt]);

  useEffect(() => {
    if (browserMap) settings().onReady();
  }, [browserMap]);

  if (failure) throw failure.error;
  return { browserMap, credit: sources?.credit };
}
