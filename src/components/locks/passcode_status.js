import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Text} from '../controls/text';

/** Announces `error` once per rejection, not on each tick of a countdown. */
export function PasscodeStatus({error, rejectionCount}) {
  const announceError = useLatestCallback(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  });
  useEffect(() => announceError(), [announceError, rejectionCount]);

  return (
    <Text variant="detail" tone="danger" style={styles.status}>
      {error}
    </Text>
  );
}

const styles = StyleSheet.create({
  status: {minHeight: 20, textAlign: 'center', fontVariant: ['tabular-nums']},
});
