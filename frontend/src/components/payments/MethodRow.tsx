import type { PaymentMethod } from '@ride-hailing/domain/api/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../../theme/theme';
import { ChoiceCard } from '../kit/ChoiceCard';
import { IconDisc } from '../kit/Icon';
import { IconButton } from '../kit/IconButton';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { isExpiredCard, METHOD_LOOKS, methodName } from './method-text';

interface MethodRowProps {
  method: PaymentMethod;
  selected: boolean;
  acceptsCards: boolean;
  onChoose: () => void;
  onDelete: () => void;
}

export function MethodRow({
  method,
  selected,
  acceptsCards,
  onChoose,
  onDelete,
}: MethodRowProps): ReactElement {
  const { t } = useTranslation();
  const isCard = method.type === 'CARD';
  const { filledIcon, tone } = METHOD_LOOKS[method.type];
  const name = methodName(method);
  const obstacle = isExpiredCard(method) ? 'payments.expired' : isCard && !acceptsCards && 'payments.notHere';
  const date = `${String(method.expMonth).padStart(2, '0')}/${String(method.expYear).slice(-2)}`;
  const detail = { CASH: t('payments.cashHint'), CARD: t('payments.expires', { date }) }[method.type];
  return (
    <View style={styles.row}>
      <ChoiceCard selected={selected} disabled={Boolean(obstacle)} onPress={onChoose} style={styles.choice}>
        <IconDisc name={filledIcon} tone={tone} />
        <Stack gap="none" grow style={isCard && styles.besideDelete}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption" color={obstacle ? 'amber' : 'secondary'}>
            {obstacle ? t(obstacle) : detail}
          </Text>
          {method.isFavorite && (
            <Text variant="label" color="green">
              {t('payments.favorite')}
            </Text>
          )}
        </Stack>
      </ChoiceCard>
      {isCard && (
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="secondary"
          label={t('payments.deleteCard', { card: name })}
          onPress={onDelete}
          style={[styles.delete, !obstacle && styles.beforeTick]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  choice: { minHeight: 80 },
  besideDelete: { marginRight: space.xxl },
  // Over the card and not inside it, since a screen reader cannot reach a button within a radio.
  delete: { position: 'absolute', right: space.xs },
  beforeTick: { right: sizes.touch - space.sm },
});
