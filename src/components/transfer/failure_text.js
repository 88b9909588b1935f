import {Text} from '../controls/text';

export function FailureText({message}) {
  return (
    Boolean(message) && (
      <Text variant="detail" tone="danger" role="alert">
        {message}
      </Text>
    )
  );
}
