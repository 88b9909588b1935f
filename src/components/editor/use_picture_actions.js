import {listBodyAttachments} from '../../rules/attachments';
import {useStores} from '../hooks/use_stores';
import {useAttachMenu} from '../media/use_attach_menu';
import {usePictureViewer} from '../media/use_picture_viewer';
import {DeleteImageSheet} from './delete_image_sheet';

export function usePictureActions(session) {
  const {editor, media, sheets, toasts} = useStores();
  const noteId = session.note.id;
  const openAttachMenu = useAttachMenu(noteId);
  const openViewer = usePictureViewer(noteId);
  const {commands, page} = editor;

  return {
    async attachPictures() {
      const attachments = await openAttachMenu();
      if (attachments.length === 0) {
        return;
      }
      if (editor.session === session) {
        commands.addPictures(attachments);
      } else {
        // The note closed while the photos were being resized.
        media.suspendWork(noteId, {attachments});
      }
    },

    async openPicture(attachmentId) {
      const {attachments, readOnly} = session.note;
      const attachment = attachments.find(({id}) => id === attachmentId);
      const result = await openViewer(attachment, {canEdit: !readOnly});
      if (result?.action === 'delete') {
        page.runCommand('deletePicture', attachmentId);
      } else if (result?.action === 'replace') {
        commands.addPictures([result.attachment], attachmentId);
      }
    },

    /** Asks which picture to delete, unless there is only one. */
    async deletePicture() {
      const attachments = listBodyAttachments({
        ...session.note,
        ...session.text,
      });
      const attachmentId =
        attachments.length === 1
          ? attachments[0].id
          : await sheets.open(DeleteImageSheet, {attachments});
      if (attachmentId) {
        page.runCommand('deletePicture', attachmentId);
        toasts.show('Image deleted. Undo brings it back.');
      }
    },
  };
}
