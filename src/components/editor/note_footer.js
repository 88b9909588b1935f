import {lazy, useState} from 'react';
import {useStores} from '../hooks/use_stores';
import {FindBar} from '../keyboard/find_bar';
import {KeyboardBar} from '../keyboard/keyboard_bar';
import {Toolbar} from '../keyboard/toolbar';
import {useAttachmentRecovery} from '../media/use_attachment_recovery';
import {usePageRequest} from './use_page_request';
import {usePictureActions} from './use_picture_actions';

const LinkSheet = lazy(async () => ({
  default: (await import('./link_sheet')).LinkSheet,
}));

/** The toolbar or the find bar, and the views that they and the page open. */
export function NoteFooter({session, background}) {
  const {editor, sheets} = useStores();
  const {commands, page} = editor;
  const {attachPictures, openPicture} = usePictureActions(session);
  const [isFinding, setIsFinding] = useState(false);

  async function editLink() {
    if (page.isDisabled('link')) {
      return;
    }
    const {href, hasSelection} = page.state;
    const link = await sheets.open(LinkSheet, {
      href,
      needsText: !href && !hasSelection,
    });
    if (link) {
      commands.runAtCaret('link', link);
    }
  }

  useAttachmentRecovery(session.note.id, commands.addPictures);
  usePageRequest('attach', attachPictures);
  usePageRequest('editLink', editLink);
  usePageRequest('find', () => setIsFinding(true));
  usePageRequest('openPicture', openPicture);

  return (
    <KeyboardBar>
      {isFinding ? (
        <FindBar onClose={() => setIsFinding(false)} />
      ) : (
        <Toolbar background={background} />
      )}
    </KeyboardBar>
  );
}
