import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';

const LEAVE_PROMPT = {
  title: 'This note is not saved yet',
  message:
    'Tuckleaf will keep trying, but your latest changes are lost if the app closes first.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay here',
  isDestructive: true,
};

function getStatusLabel(session) {
  if (session.save_error) {
    return 'Not saved';
  }
  if (session.has_unsaved_changes) {
    return 'Saving…';
  }
  if (session.note.readOnly) {
    return 'Read-only';
  }
  return session.is_stored ? 'Saved' : '';
}

/** Shows whether the note is stored, and asks before leaving after a failure. */
export const SaveStatus = observer(function SaveStatus({session, color}) {
  const {sheets} = useStores();
  const navigation = useNavigation();

  usePreventRemove(session.save_error !== null, async ({data}) => {
    if (
      (await session.save()) ||
      (await sheets.open(ConfirmSheet, LEAVE_PROMPT))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <Text variant="caption" numberOfLines={1} style={[styles.label, {color}]}>
      {getStatusLabel(session)}
    </Text>
  );
});

const styles = StyleSheet.create({label: {flex: 1, paddingLeft: 8}});
