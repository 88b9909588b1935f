import {observer} from 'mobx-react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {getUserMessage} from '../../rules/user_error';
import {CENTERED_COLUMN, MARGIN} from '../../theme/tokens';
import {AlertText} from '../controls/alert_text';
import {NoteDetailsBar} from '../details/note_details_bar';
import {BackButton} from '../header/back_button';
import {HeaderBar} from '../header/header_bar';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {IconBadge} from '../style/icon_badge';
import {NoteActions} from './note_actions';
import {NoteMenuButton} from './note_menu_button';
import {SaveStatus} from './save_status';
import {useSaveBeforeLeaving} from './use_save_before_leaving';

export const NoteHeader = observer(function NoteHeader({session, noteStyle}) {
  const {background, color, icon} = noteStyle;
  const {commands} = useStores().editor;
  const {isShort} = useWindowLayout();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  useSaveBeforeLeaving(session);

  const footer = (
    <View style={CENTERED_COLUMN}>
      {session.save_error && (
        <AlertText
          variant="label"
          style={[styles.error, {color: background.dangerInk}]}
          message={`Not saved yet. ${getUserMessage(session.save_error)}`}
        />
      )}
      {!(isShort && isKeyboardVisible) && (
        <NoteDetailsBar
          note={session.note}
          background={background}
          isReadOnly={session.note.readOnly}
          onChange={session.changeFields}
          onDoneChange={commands.setDone}
        />
      )}
    </View>
  );
  return (
    <HeaderBar footer={footer}>
      <StatusBar
        barStyle={background.isDark ? 'light-content' : 'dark-content'}
      />
      <BackButton color={background.ink} />
      <IconBadge icon={icon} color={color} size={26} />
      <SaveStatus session={session} color={background.mutedInk} />
      <NoteActions session={session} color={background.ink} />
      <NoteMenuButton session={session} color={background.ink} />
    </HeaderBar>
  );
});

const styles = StyleSheet.create({
  error: {paddingHorizontal: MARGIN, paddingBottom: 4},
});
