import { Component, type PropsWithChildren, type ReactNode } from 'react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { AppButton } from './AppButton';
import { ScreenLayout } from './ScreenLayout';
import { StateMessage } from './StateMessage';

const ErrorFallback = ({ onRetry }: { onRetry: () => void }): ReactNode => {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <StateMessage
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <AppButton label={t('tryAgain')} onPress={onRetry} />
      </StateMessage>
    </ScreenLayout>
  );
};

type ErrorBoundaryState = { hasError: boolean };

/** Replaces `children` with an error screen whose button mounts them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
