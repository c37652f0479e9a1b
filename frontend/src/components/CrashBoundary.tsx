import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import { reportCrash } from '../services/crash-reports';
import { EmptyState } from './kit/EmptyState';
import { Screen } from './kit/Screen';

/** Offers a fresh start in place of a blank app. The stores live outside it, so a ride survives. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    hideSplash();
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="warning-outline"
          tone="amber"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </Screen>
    );
  }
}
