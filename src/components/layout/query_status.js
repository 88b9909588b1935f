import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../hooks/use_theme';
import {ErrorState} from './error_state';

// Most queries finish sooner, and a brief spinner looks like a flicker.
const SPINNER_DELAY_MS = 300;

function DelayedSpinner() {
  const theme = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <ActivityIndicator
        aria-label="Loading"
        color={theme.accent}
        style={styles.spinner}
      />
    )
  );
}

/** Shows a LiveQuery's error or loading state, and otherwise its children. */
export const QueryStatus = observer(function QueryStatus({query, children}) {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.reload} />;
  }
  return query.is_loaded ? children : <DelayedSpinner />;
});

const styles = StyleSheet.create({spinner: {padding: 32}});
