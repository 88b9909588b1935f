import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {Text} from '../controls/text';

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

export const SaveStatus = observer(function SaveStatus({session, color}) {
  return (
    <Text variant="caption" numberOfLines={1} style={[styles.label, {color}]}>
      {getStatusLabel(session)}
    </Text>
  );
});

const styles = StyleSheet.create({label: {flex: 1, paddingLeft: 8}});
