import { Component, Fragment, type ComponentType, type PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { reportCrash } from '@/utils/crashReporting';

import { EmptyState } from './EmptyState';

type ErrorBoundaryProps = PropsWithChildren<{
  frame?: ComponentType<PropsWithChildren>;
  onCrash?: () => void;
}>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error) {
    reportCrash(error);
    this.props.onCrash?.();
  }

  retry() {
    // React.lazy remembers a failed download, so only a reload can repeat it.
    if (Platform.OS === 'web') window.location.reload();
    else this.setState({ hasCrashed: false });
  }

  render() {
    const { frame: Frame = Fragment, children } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <Frame>
        <EmptyState
          illustration="cone"
          title={i18n.t('states.crashTitle')}
          message={i18n.t('states.crashMessage')}
          action={{
            label: i18n.t('actions.retry'),
            onPress: () => this.retry(),
          }}
        />
      </Frame>
    );
  }
}
