import { useNavigation } from '@react-navigation/native';
import type { User } from '@ride-hailing/domain/api/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { switchMode } from '../../services/api/accounts';
import { useSession } from '../../store/session';
import { space } from '../../theme/theme';
import { Card } from '../kit/Card';
import { ListRow } from '../kit/ListRow';
import { Switch } from '../kit/Switch';

/** A verified driver's mode switch, or any other driver's way to their application. */
export function DriverEntry({ status }: { status: NonNullable<User['driverStatus']> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDriving = useSession((state) => state.mode === 'DRIVER');
  return (
    <Card style={styles.card}>
      {/* Someone suspended while in driver mode keeps the switch, as their way back. */}
      {status === 'VERIFIED' || isDriving ? (
        <ListRow
          icon="car"
          tone="green"
          title={t('account.driverMode')}
          subtitle={t('account.driverModeHint')}
          trailing={
            <Switch
              label={t('account.driverMode')}
              on={isDriving}
              onChange={(on) => switchMode(on ? 'DRIVER' : 'RIDER')}
            />
          }
        />
      ) : (
        <ListRow
          icon="car"
          tone="amber"
          title={t('account.driverApplication')}
          subtitle={t(`account.applicationStatus.${status}`)}
          chevron
          onPress={() => navigation.navigate('DriverApplication')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs, paddingHorizontal: space.md } });
