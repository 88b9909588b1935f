import {useNavigation} from '@react-navigation/native';
import {Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {BackButton} from '../../components/header/back_button';
import {HeaderBar} from '../../components/header/header_bar';
import {ErrorState} from '../../components/layout/error_state';
import {Screen} from '../../components/layout/screen';

function ScreenError({error, resetErrorBoundary}) {
  const navigation = useNavigation();
  return (
    <Screen
      header={
        <HeaderBar>{navigation.canGoBack() && <BackButton />}</HeaderBar>
      }>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Confines a render error or a pending lazy import to one screen. */
export function ScreenBoundary({children}) {
  return (
    <ErrorBoundary FallbackComponent={ScreenError}>
      <Suspense fallback={<Screen />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
