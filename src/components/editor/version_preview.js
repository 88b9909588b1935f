import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {HeaderBar} from '../header/header_bar';
import {Screen} from '../layout/screen';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';
import {BackdropFill} from '../style/backdrop_fill';
import {useNoteStyle} from '../style/use_item_style';
import {NoteReader} from './read_only/note_reader';

/** Shows an earlier version of `note`. Resolves to true to restore it. */
export const VersionPreview = observer(function VersionPreview({
  note,
  version,
  title,
}) {
  const closeSheet = useCloseSheet();
  const noteStyle = useNoteStyle(note);
  const {background} = noteStyle;
  return (
    <Overlay>
      <Screen
        backdrop={<BackdropFill background={background} />}
        header={
          <HeaderBar>
            <IconButton
              icon={X}
              label="Close preview"
              color={background.ink}
              onPress={() => closeSheet()}
            />
            <Text
              variant="strong"
              role="heading"
              numberOfLines={1}
              style={[styles.title, {color: background.ink}]}>
              {title}
            </Text>
            <Button
              label="Restore"
              style={styles.button}
              onPress={() => closeSheet(true)}
            />
          </HeaderBar>
        }>
        <NoteReader
          text={version}
          attachments={note.attachments}
          noteStyle={noteStyle}
        />
      </Screen>
    </Overlay>
  );
});

const styles = StyleSheet.create({title: {flex: 1}, button: {marginRight: 10}});
