import type { City } from '@ride-hailing/domain/api/areas';
import type { PlaceInput } from '@ride-hailing/domain/api/common';
import type { Point } from '@ride-hailing/domain/geo';
import { cityAt, cityHolds } from '@ride-hailing/domain/service-area';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import type { TripEnd } from '../../store/booking-draft';
import { colors, radius, space } from '../../theme/theme';
import { Button } from '../kit/Button';
import { IconButton } from '../kit/IconButton';
import { MapOverlay } from '../kit/MapOverlay';
import { Sheet } from '../kit/Sheet';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import { EndDot } from '../map/EndDot';
import { RideMap } from '../map/RideMap';
import { isNameEnough, PIN_RULES, pinLabel, type PinStart } from './pin-start';
import { useDescribedPoint } from './use-described-point';
import { useServedCities } from './use-served-cities';

interface PinPickerProps {
  end: TripEnd;
  start: PinStart;
  /** The city in which the point should lie. One in another city gets a warning, since the other end can follow it. */
  city?: City;
  confirmLabel?: string;
  onConfirm: (place: PlaceInput) => void;
  onBack: () => void;
}

/** A whole screen: the map moves under a fixed pin. */
export function PinPicker({ end, city, onConfirm, onBack, ...props }: PinPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cities = useServedCities();
  // Held, so that a new GPS reading does not pull the map from under the pin.
  const [start] = useState(props.start);
  const [moved, setMoved] = useState<{ to: Point; moving: boolean } | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);

  const point = moved?.to ?? start;
  const isOutside = cities.length > 0 && !cityAt(cities, point);
  const isKnownSpot = !moved && isNameEnough(start, point);
  const lookup = useDescribedPoint(isOutside || isKnownSpot ? null : point);
  const { data: spot, isLoading, isError } = lookup;
  // An unchecked pin may be in the water. Yet a pin must always work, so the rider decides after a second failure.
  const mustRetry = isError && lookup.errorUpdateCount === 1;
  const label = pinLabel(start, point, spot?.label);
  const obstacle = isOutside ? t('booking.pin.notServed') : spot?.inWater && t('booking.pin.inWater');
  const isElsewhere = city && !cityHolds(city, point);
  const warning =
    obstacle ||
    (isElsewhere && t('booking.pin.outside', { city: format.cityName(city) })) ||
    (isError && t('booking.pin.unchecked'));

  return (
    <View style={styles.screen}>
      {/* The map reaches as far above the screen as the sheet covers below, so its centre is the opening's. */}
      <View style={[styles.centred, { top: -sheetHeight }]}>
        <RideMap
          focus={[start]}
          spanM={PIN_RULES[start.doubt ?? 'exact'].spanM}
          inset={{ top: sheetHeight, bottom: sheetHeight }}
          boundary={city ?? cityAt(cities, start)}
          showDevice
          onGesture={() =>
            setMoved((last) => (last?.moving ? last : { to: last?.to ?? start, moving: true }))
          }
          onSettle={(centre) => setMoved((last) => last && { to: centre, moving: false })}
        />
        <CentrePin end={end} lifted={moved?.moving ?? false} />
      </View>
      <MapOverlay>
        <IconButton icon="arrow-back" variant="floating" label={t('common.back')} onPress={onBack} />
      </MapOverlay>
      <Sheet
        onHeightChange={setSheetHeight}
        footer={
          <Button
            label={mustRetry ? t('common.retry') : (props.confirmLabel ?? t(`booking.pin.${end}`))}
            disabled={moved?.moving || Boolean(obstacle)}
            busy={isLoading}
            onPress={() =>
              mustRetry ? void lookup.refetch() : onConfirm({ lat: point.lat, lng: point.lng, label })
            }
          />
        }
      >
        <Stack gap="xs" aria-live="polite">
          <Text role="heading" variant="title" numberOfLines={2}>
            {label ?? t('booking.pinnedPoint')}
          </Text>
          <Text variant="caption" color={warning ? 'amber' : 'secondary'} style={styles.hint}>
            {warning || t(start.doubt ? `booking.pin.check.${start.doubt}` : 'booking.pin.move')}
          </Text>
        </Stack>
      </Sheet>
    </View>
  );
}

function CentrePin({ end, lifted }: { end: TripEnd; lifted: boolean }): ReactElement {
  return (
    <View style={styles.spot}>
      <View style={[styles.pin, lifted && styles.lifted]}>
        <EndDot end={end} size={32} />
        <View style={styles.needle} />
      </View>
    </View>
  );
}

const SPOT = 8;

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Two lines, so that the sheet and the map do not jump when a warning comes or goes.
  hint: { minHeight: 40 },
  centred: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  spot: {
    width: SPOT,
    height: SPOT,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  pin: { position: 'absolute', bottom: SPOT / 2, alignItems: 'center' },
  lifted: { transform: [{ translateY: -space.md }] },
  needle: { width: 3, height: 20, backgroundColor: colors.ink },
});
