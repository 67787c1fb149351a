import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces the app with a retry screen after an error during rendering. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <FailureScreen
            title={t('common.errors.unexpectedTitle')}
            message={t('common.errors.unexpected')}
            onRetry={() => this.setState({ hasFailed: false })}
          />
        )}
      </Translation>
    );
  }
}
