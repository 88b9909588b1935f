import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {getUserMessage} from '../../rules/user_error';
import {Button} from '../controls/button';
import {EmptyState} from './empty_state';

export function ErrorState({
  title = 'Something went wrong',
  error,
  onRetry,
  children,
}) {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={title}
      message={getUserMessage(error)}>
      <Button label="Try again" onPress={() => onRetry()} />
      {children}
    </EmptyState>
  );
}
