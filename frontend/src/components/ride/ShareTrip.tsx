import type { ShareLink } from '@ride-hailing/domain/api/rides';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createShareLink, fetchShareLink, stopShareLink } from '../../services/api/sharing';
import { QUERY_KEYS, queryClient } from '../../services/query-client';
import { shareText } from '../../services/share';
import { Button } from '../kit/Button';
import { Row } from '../kit/Stack';
import { showErrorToast, showToast } from '../kit/Toast';

/** Shares a link that follows the trip, and stops it. `isMain` makes it the screen's large action. */
export function ShareTrip({ rideId, isMain }: { rideId: string; isMain?: boolean }): ReactElement {
  const { t } = useTranslation();
  const queryKey = [...QUERY_KEYS.shareLink, rideId];
  const link = useQuery({ queryKey, queryFn: () => fetchShareLink(rideId) }).data;

  async function remember(next: ShareLink | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, next);
  }

  const share = useMutation({
    mutationFn: async () => {
      const shared = link ?? (await createShareLink(rideId));
      await remember(shared);
      return shareText(t('ride.share.message', { url: shared.url }));
    },
    onSuccess: (outcome) => outcome === 'copied' && showToast(t('ride.share.copied')),
    onError: showErrorToast,
  });
  const stop = useMutation({
    mutationFn: (linkId: string) => stopShareLink(linkId).then(() => remember(null)),
    onSuccess: () => showToast(t('ride.share.stopped')),
    onError: showErrorToast,
  });

  const isCompact = !isMain || Boolean(link);
  return (
    <Row gap="sm" style={styles.row}>
      <Button
        label={t('ride.share.start')}
        icon={link ? undefined : 'share-social'}
        variant={isMain ? 'primary' : 'muted'}
        compact={isCompact}
        busy={share.isPending}
        onPress={share.mutate}
        style={styles.button}
      />
      {link && (
        <Button
          label={t('ride.share.stop')}
          variant="secondary"
          compact={isCompact}
          busy={stop.isPending}
          onPress={() => stop.mutate(link.id)}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1 },
});
