import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StandInChip, StandInPicker } from '../../components/booking/StandInPicker';
import { useWhereabouts } from '../../components/booking/use-whereabouts';
import { DutyBadge } from '../../components/driver/DutyBadge';
import { DutyNotices } from '../../components/driver/DutyNotices';
import { DutyPanel } from '../../components/driver/DutyPanel';
import { OfferSheet } from '../../components/driver/OfferSheet';
import { OWN_CAR } from '../../components/driver/own-car';
import { useDutyBlock } from '../../components/driver/use-duty-block';
import { MapOverlay } from '../../components/kit/MapOverlay';
import { Sheet } from '../../components/kit/Sheet';
import { Row } from '../../components/kit/Stack';
import { RideMap } from '../../components/map/RideMap';
import { useMapInset } from '../../components/map/use-map-inset';
import { useCity, useDriverProfile } from '../../hooks/server-data';
import { useFormat } from '../../i18n/format';
import { useDeviceLocation } from '../../store/device-location';
import { useDriver, useOpenOffer } from '../../store/driver';

export function DriverHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useDriver((state) => state.online);
  const hasStandIn = useDeviceLocation((state) => state.standIn !== null);
  const isTooVague = useDutyBlock() === 'vague';
  const offer = useOpenOffer();
  const home = useCity(useDriverProfile().data?.cityId);
  const { position, city: detected } = useWhereabouts();
  const { inset, onTopLayout, onSheetHeight } = useMapInset();

  const city = position ? detected : home;
  const cityName = city ? format.cityName(city) : home && t('driver.notices.outside');
  const ends = offer ? [offer.pickup, offer.destination] : [];

  return (
    <View style={styles.screen}>
      <RideMap
        focus={!position && home ? [home.centre] : ends}
        inset={inset}
        pickup={offer?.pickup}
        destination={offer?.destination}
        car={{ feed: OWN_CAR, tone: online ? 'green' : 'grey' }}
      />
      <MapOverlay onLayout={onTopLayout}>
        {!offer && <DutyBadge online={online} place={cityName} />}
        <DutyNotices />
      </MapOverlay>
      {offer ? (
        <OfferSheet key={offer.offerId} offer={offer} onHeightChange={onSheetHeight} />
      ) : (
        <Sheet restingShare={0.7} onHeightChange={onSheetHeight}>
          <DutyPanel homeCurrency={(city ?? home)?.currency} />
          <StandInPicker isTooVague={isTooVague} />
          {!online && hasStandIn && (
            <Row>
              <StandInChip />
            </Row>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
