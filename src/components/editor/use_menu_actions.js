import {useNavigation} from '@react-navigation/native';
import {lazy} from 'react';
import {countCharacters, countWords} from '../../rules/word_count';
import {formatCount} from '../../utils/format_count';
import {useStores} from '../hooks/use_stores';
import {ShareSheet} from '../media/share_sheet';
import {useNoteCommands} from '../notes/use_note_commands';
import {ConfirmSheet} from '../sheets/confirm_sheet';

const VersionsSheet = lazy(async () => ({
  default: (await import('./versions_sheet')).VersionsSheet,
}));

/** Returns the actions of the note's menu that open a sheet or leave the screen. */
export function useMenuActions(session) {
  const {editor, locks, media, sheets, toasts} = useStores();
  const navigation = useNavigation();
  const {moveNotes} = useNoteCommands();
  const {commands} = editor;

  async function chooseVersion() {
    const versions = await commands.listVersions();
    const version = await sheets.open(VersionsSheet, {
      note: session.note,
      versions,
    });
    if (version) {
      commands.restoreVersion(version);
      toasts.show('Earlier version restored');
    }
  }

  return {
    showVersions: () => toasts.reportFailure(chooseVersion()),

    showWordCount() {
      const text = commands.getPlainText();
      sheets.open(ConfirmSheet, {
        title: formatCount(countWords(text), 'word'),
        message: `${formatCount(countCharacters(text), 'character')}, counting spaces and the title.`,
        confirmLabel: 'Done',
        cancelLabel: null,
      });
    },

    async shareNote() {
      if (await commands.ensureStored()) {
        sheets.open(ShareSheet, {noteId: session.note.id});
      }
    },

    async printNote() {
      if (await commands.ensureStored()) {
        media.printNote(session.note.id);
      }
    },

    async moveNote() {
      await session.save();
      const folderId = await moveNotes([session.note]);
      if (!folderId) {
        return;
      }
      session.changeFields({folderId});
      if (locks.isLocked(folderId)) {
        editor.close();
        navigation.goBack();
      } else {
        editor.setFolderId(folderId);
      }
    },

    async trashNote() {
      if (await commands.trashNote()) {
        navigation.goBack();
      }
    },
  };
}
