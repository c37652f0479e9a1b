import { MAX_PLACE_QUERY_LENGTH } from '@ride-hailing/domain/text-limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripEnd } from '../../store/booking-draft';
import { space } from '../../theme/theme';
import { Field, type FieldProps } from '../kit/Field';
import { IconButton } from '../kit/IconButton';
import { EndDot } from '../map/EndDot';

export interface PlaceFieldProps extends Pick<FieldProps, 'ref' | 'autoFocus' | 'onFocus'> {
  end: TripEnd;
  value: string;
  onChangeText: (text: string) => void;
  /** For a place that is not an end of a ride. */
  label?: string;
  /** Whether to offer the button that empties it. */
  active: boolean;
}

export function PlaceField({ end, active, label, ...field }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field
      {...field}
      label={label ?? t(`booking.${end}`)}
      labelHidden
      placeholder={label ?? t(end === 'pickup' ? 'booking.search.pickupPlaceholder' : 'booking.whereTo')}
      maxLength={MAX_PLACE_QUERY_LENGTH}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      selectTextOnFocus
      leading={<EndDot end={end} size={14} />}
      trailing={
        active &&
        field.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            color="secondary"
            label={t('booking.search.clear')}
            onPress={() => field.onChangeText('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -space.md } });
