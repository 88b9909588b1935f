import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Printer from 'lucide-react-native/icons/printer';
import Send from 'lucide-react-native/icons/send';
import {when} from 'mobx';
import {ListRow} from '../cells/list_row';
import {useBusyTask} from '../hooks/use_busy_task';
import {useStores} from '../hooks/use_stores';
import {Sheet} from '../sheets/sheet';
import {useCloseSheet} from '../sheets/sheet_context';
import {TransferSheet} from '../transfer/transfer_sheet';

/** Shares the stored note, so the caller saves pending changes first. */
export function ShareSheet({noteId}) {
  const {media, sheets} = useStores();
  const closeSheet = useCloseSheet();

  async function shareWithSystem(shareNote) {
    closeSheet();
    // iOS would dismiss the composer together with a sheet that presented it.
    await when(() => sheets.stack.length === 0);
    await shareNote(noteId);
  }

  async function transferNote() {
    if (await sheets.open(TransferSheet, {noteId})) {
      closeSheet(true);
    }
  }

  const [isBusy, chooseTarget] = useBusyTask(({shareNote}) =>
    shareNote ? shareWithSystem(shareNote) : transferNote(),
  );
  const targets = [
    {label: 'E-mail', icon: Mail, shareNote: media.sendNoteByMail},
    {label: 'SMS', icon: MessageSquare, shareNote: media.sendNoteBySms},
    {label: 'Transfer to user', icon: Send},
    {label: 'Print', icon: Printer, shareNote: media.printNote},
  ];

  return (
    <Sheet title="Share">
      {targets.map(target => (
        <ListRow
          key={target.label}
          label={target.label}
          icon={target.icon}
          disabled={isBusy}
          onPress={() => chooseTarget(target)}
        />
      ))}
    </Sheet>
  );
}
