import {StyleSheet} from 'react-native';
import {quoteName} from '../../rules/text_direction';
import {TOUCH_TARGET} from '../../theme/tokens';
import {Text} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {useStores} from '../hooks/use_stores';
import {ConfirmSheet} from '../sheets/confirm_sheet';
import {useArchiveImport} from './use_archive_import';

const LABEL = 'Forgot passcode?';

/** `scope` is APP_SCOPE or a folder id. */
export function ForgotPasscodeButton({scope, color}) {
  const {folders, sheets} = useStores();
  const importArchive = useArchiveImport();

  async function offerRestore() {
    const name = folders.getFolder(scope)?.name;
    const outcome = name
      ? `${quoteName(name)} waits in Trash, still locked,`
      : 'The notes here now wait under Earlier libraries, still locked,';
    const isConfirmed = await sheets.open(ConfirmSheet, {
      title: LABEL,
      message: `A passcode can’t be reset, but a backup brings back what it holds. Nothing is deleted. ${outcome} in case you remember it.`,
      confirmLabel: 'Choose a backup',
    });
    if (isConfirmed) {
      await importArchive(
        name
          ? {modes: ['recoverFolder'], lockedFolder: {id: scope, name}}
          : {modes: ['replace']},
      );
    }
  }

  return (
    <Touchable label={LABEL} style={styles.button} onPress={offerRestore}>
      <Text variant="strong" style={{color}}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {minHeight: TOUCH_TARGET, justifyContent: 'center', padding: 8},
});
