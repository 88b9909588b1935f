import ExternalLink from 'lucide-react-native/icons/external-link';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {observer} from 'mobx-react';
import {StyleSheet} from 'react-native';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';
import {ToolRow} from './tool_row';

const TABLE_COMMANDS = [
  {label: 'Add row', icon: Plus, command: 'addRow'},
  {label: 'Add column', icon: Plus, command: 'addColumn'},
  {label: 'Delete row', icon: Minus, command: 'deleteRow'},
  {label: 'Delete column', icon: Minus, command: 'deleteColumn'},
  {label: 'Delete table', icon: Trash, command: 'deleteTable'},
];

/** The commands for the link or table at the caret, if there is one. */
export const ContextPanel = observer(function ContextPanel() {
  const {commands, page} = useStores().editor;
  const {href} = page.state;
  const isInTable = page.isActive('table');
  if (!href && !isInTable) {
    return null;
  }
  return (
    <ToolRow isPanel contentStyle={styles.row}>
      {href && (
        <>
          <Chip
            label="Open link"
            icon={ExternalLink}
            onPress={() => commands.openUrl(href)}
          />
          <Chip
            label="Edit link"
            icon={Pencil}
            onPress={() => page.addRequest({name: 'editLink'})}
          />
          <Chip
            label="Remove link"
            icon={Unlink}
            onPress={() => commands.runAtCaret('removeLink')}
          />
        </>
      )}
      {isInTable &&
        TABLE_COMMANDS.map(({command, ...chipProps}) => (
          <Chip
            key={command}
            {...chipProps}
            onPress={() => commands.runAtCaret(command)}
          />
        ))}
    </ToolRow>
  );
});

const styles = StyleSheet.create({row: {gap: 8, paddingHorizontal: 8}});
