import type { City } from '@ride-hailing/domain/api/areas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Chip } from '../kit/Chip';
import { ModalSheet } from '../kit/ModalSheet';
import { Row } from '../kit/Stack';
import { useServedCities } from './use-served-cities';

interface CitySheetProps {
  current?: City;
  footer?: ReactNode;
  onChoose: (city: City) => void;
  onClose: () => void;
}

/** The served cities. It closes on a choice. */
export function CitySheet({ current, footer, onChoose, onClose }: CitySheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const cities = [...useServedCities()].sort((a, b) => format.cityName(a).localeCompare(format.cityName(b)));
  return (
    <ModalSheet title={t('booking.chooseCity')} onClose={onClose} footer={footer}>
      <Row gap="sm" style={styles.cities}>
        {cities.map((city) => (
          <Chip
            key={city.id}
            label={format.cityName(city)}
            selected={city === current}
            onPress={() => {
              onClose();
              onChoose(city);
            }}
          />
        ))}
      </Row>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ cities: { flexWrap: 'wrap' } });
