import {Editor} from '@tiptap/core';
import {StarterKit} from '@tiptap/starter-kit';
import {Clipboard} from './clipboard';
import {Find} from './find';
import {Navigation} from './navigation';
import {BLOCK_EXTENSIONS} from './schema/blocks';
import {MARK_EXTENSIONS} from './schema/marks';
import {Picture} from './schema/picture';
import {NoteTaskItem} from './schema/task_item';
import {Title} from './schema/title';
import {SCROLL_MARGIN} from './scrolling';
import {EditPipeline} from './transactions/edit_pipeline';
import {UNDO_OPTIONS} from './transactions/undo_groups';

// The extensions that are turned off here are replaced in schema/.
const BaseKit = StarterKit.configure({
  code: false,
  codeBlock: false,
  document: false,
  link: false,
  listItem: false,
  // It would add a paragraph to a note that is only being read.
  trailingNode: false,
  heading: {levels: [1, 2, 3]},
  undoRedo: UNDO_OPTIONS,
});

export function createEditor(element) {
  return new Editor({
    element,
    extensions: [
      BaseKit,
      Title,
      Picture,
      NoteTaskItem,
      ...BLOCK_EXTENSIONS,
      ...MARK_EXTENSIONS,
      Clipboard,
      EditPipeline,
      Find,
      Navigation,
    ],
    // Paste rules would turn pasted *text* into formatting.
    enablePasteRules: false,
    enableCoreExtensions: {clipboardTextSerializer: false, delete: false},
    editorProps: {
      attributes: {
        'aria-label': 'Note text',
        'aria-multiline': 'true',
        autocapitalize: 'sentences',
      },
      scrollMargin: SCROLL_MARGIN,
      scrollThreshold: SCROLL_MARGIN,
    },
  });
}
