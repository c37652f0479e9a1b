import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportCrash } from '../../services/crash-reports';
import { space } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { Stack } from '../kit/Stack';
import { Text } from '../kit/Text';
import type { MapInset } from './map-types';

interface BoundaryProps {
  inset: MapInset;
  children: ReactNode;
}

/** A map that cannot be drawn must not take the booking or the ride down with it. */
export class MapFailureBoundary extends Component<BoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.failed ? <NoMap inset={this.props.inset} /> : this.props.children;
  }
}

function NoMap({ inset }: { inset: MapInset }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" style={[styles.area, inset]}>
      <Icon name="map-outline" size={32} color="secondary" />
      <Text variant="caption" color="secondary" centered>
        {t('map.unavailable')}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xxxl,
  },
});
