import {observable} from 'mobx';
import {types} from 'mobx-state-tree';
import {listFileUris} from '../rules/record_files';
import {addReaction} from './add_reaction';
import {MediaPermissions} from './media/MediaPermissions';
import {PhotoImport} from './media/PhotoImport';
import {PinSearch} from './media/PinSearch';
import {printNote, sendNoteByMail, sendNoteBySms} from './media/note_sharing';
import {writePictureFiles} from './media/picture_files';

/** Pictures coming into notes, and notes going out to mail, SMS and print. */
export const MediaStore = PhotoImport.named('MediaStore')
  .props({
    permissions: types.optional(MediaPermissions, {}),
    pin_search: types.optional(PinSearch, {}),
  })
  .volatile(() => ({
    // `{sketch}` or `{attachments}` by note id: work that a lock or a
    // notification interrupted. It is shown again only inside its note.
    suspended_work: observable.map({}, {deep: false}),
  }))
  .views(self => ({
    /** Files that no row references yet, and that clean-up must keep. */
    get suspended_file_uris() {
      return [...self.suspended_work.values()].flatMap(listFileUris);
    },
  }))
  .actions(self => {
    /** Shows a failure. Resolves to true on success. */
    const runCommand = (command, noteId) =>
      self.root.toasts.reportFailure(command(self.root, noteId));

    return {
      afterAttach() {
        // Suspended attachments name files of the library that they were made in.
        const getLibraryId = () => self.root.library.id;
        addReaction(self, getLibraryId, () => self.suspended_work.clear());
      },

      sendNoteByMail: noteId => runCommand(sendNoteByMail, noteId),
      sendNoteBySms: noteId => runCommand(sendNoteBySms, noteId),
      printNote: noteId => runCommand(printNote, noteId),

      /** Resolves to a new attachment with a snapshot of the mounted `svg`. */
      async saveSketch(sketch, svg) {
        const {attachment_fields, snapshot_inset} = sketch;
        const base64 = await self.services.images.captureSvg(svg);
        const picture = await writePictureFiles(self.root.library, {
          url: `data:image/png;base64,${base64}`,
          format: 'png',
          inset: snapshot_inset,
        });
        return {...picture, ...attachment_fields, kind: sketch.kind};
      },

      suspendWork(noteId, work) {
        self.suspended_work.set(noteId, work);
      },

      takeSuspendedWork(noteId) {
        const work = self.suspended_work.get(noteId);
        self.suspended_work.delete(noteId);
        return work;
      },
    };
  });
