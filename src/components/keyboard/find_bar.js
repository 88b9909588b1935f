import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Text} from '../controls/text';
import {useStores} from '../hooks/use_stores';
import {useWindowLayout} from '../hooks/use_window_layout';
import {FindInput} from './find_input';

function formatMatches({matchCount, matchIndex}) {
  if (matchCount === 0) {
    return 'No matches';
  }
  return matchIndex === -1
    ? `${matchCount} found`
    : `${matchIndex + 1} of ${matchCount}`;
}

export const FindBar = observer(function FindBar({onClose}) {
  const {page} = useStores().editor;
  const {isWide} = useWindowLayout();
  const findInputRef = useRef(null);
  const [findText, setFindText] = useState('');
  const [replacement, setReplacement] = useState('');
  const hasNoMatch = page.state.matchCount === 0;
  const rowStyle = [styles.row, isWide && styles.halfRow];

  useEffect(() => {
    page.runCommand('find', findText);
  }, [findText, page]);

  useEffect(() => {
    findInputRef.current.focus();
    return () => page.runCommand('find', '');
  }, [page]);

  return (
    <View role="search" style={[styles.bar, isWide && styles.wideBar]}>
      <View style={rowStyle}>
        <FindInput
          label="Find"
          ref={findInputRef}
          enterKeyHint="search"
          value={findText}
          onChangeText={setFindText}
          onSubmitEditing={() => page.runCommand('findNext')}>
          <Text variant="caption" tone="muted" aria-live="polite">
            {findText && formatMatches(page.state)}
          </Text>
        </FindInput>
        <IconButton
          icon={ChevronUp}
          label="Previous match"
          disabled={hasNoMatch}
          onPress={() => page.runCommand('findPrevious')}
        />
        <IconButton
          icon={ChevronDown}
          label="Next match"
          disabled={hasNoMatch}
          onPress={() => page.runCommand('findNext')}
        />
        <IconButton icon={X} label="Close find" onPress={onClose} />
      </View>
      <View style={rowStyle}>
        <FindInput
          label="Replace with"
          value={replacement}
          onChangeText={setReplacement}
          onSubmitEditing={() => page.runCommand('replace', replacement)}
        />
        <Button
          label="Replace"
          variant="text"
          disabled={hasNoMatch}
          onPress={() => page.runCommand('replace', replacement)}
        />
        <Button
          label="All"
          aria-label="Replace all"
          variant="text"
          disabled={hasNoMatch}
          style={styles.allButton}
          onPress={() => page.runCommand('replaceAll', replacement)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {gap: 6, paddingVertical: 6},
  wideBar: {flexDirection: 'row'},
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: 8},
  halfRow: {flex: 1},
  allButton: {minWidth: 52},
});
