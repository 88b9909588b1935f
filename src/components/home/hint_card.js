import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {GAP} from '../../theme/tokens';
import {AppLogo} from '../controls/app_logo';
import {Button} from '../controls/button';
import {useWindowLayout} from '../hooks/use_window_layout';
import {Card} from '../layout/card';
import {EmptyState} from '../layout/empty_state';

export function HintCard({onCreateFolder}) {
  const {isShort} = useWindowLayout();
  return (
    <Card style={[styles.card, !isShort && styles.loweredCard]}>
      <EmptyState
        illustration={!isShort && <AppLogo />}
        title="A place for everything"
        message="Make a folder for your notes, to-dos or diary, or jot a Quick Memo now. It all stays on this phone.">
        <Button label="Create a folder" icon={Plus} onPress={onCreateFolder} />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignSelf: 'center', marginHorizontal: GAP / 2},
  loweredCard: {marginTop: 72},
});
