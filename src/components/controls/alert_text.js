import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from './text';

/** Shows `message`, if any, and announces it: on phones the role alone does not. */
export function AlertText({message, ...textProps}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    Boolean(message) && (
      <Text variant="detail" tone="danger" role="alert" {...textProps}>
        {message}
      </Text>
    )
  );
}
