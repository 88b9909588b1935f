// Tiptap commands that insert or replace whole blocks, and links.
import {createTable} from '@tiptap/extension-table';
import {Selection} from '@tiptap/pm/state';
import {insertTopLevel} from './block_insertion';
import {addPictureSources, findPictures} from './schema/picture';
import {parseNote} from './serialization';
import {allowPictureDeletion} from './transactions/picture_guard';

const NEW_TABLE_SIZE = 3;

export function insertDivider({editor, tr}) {
  insertTopLevel(tr, editor.schema.node('horizontalRule'));
  return true;
}

export function insertTable({editor, tr}) {
  const hasHeaderRow = true;
  const table = createTable(
    editor.schema,
    NEW_TABLE_SIZE,
    NEW_TABLE_SIZE,
    hasHeaderRow,
  );
  const position = insertTopLevel(tr, table);
  tr.setSelection(Selection.near(tr.doc.resolve(position)));
  return true;
}

export function insertPictures(pictures) {
  return ({editor, tr}) => {
    addPictureSources(editor, pictures);
    insertTopLevel(
      tr,
      pictures.map(({id}) => editor.schema.node('picture', {attachmentId: id})),
    );
    return true;
  };
}

export function deletePicture(attachmentId) {
  return ({tr}) => {
    const picture = findPictures(tr.doc).find(({id}) => id === attachmentId);
    if (picture) {
      const {node, position} = picture;
      allowPictureDeletion(tr, attachmentId).delete(
        position,
        position + node.nodeSize,
      );
    }
    return true;
  };
}

export function replacePicture({attachmentId, picture}) {
  return props => {
    const {editor, tr} = props;
    const oldPicture = findPictures(tr.doc).find(({id}) => id === attachmentId);
    if (!oldPicture) {
      return insertPictures([picture])(props);
    }
    addPictureSources(editor, [picture]);
    allowPictureDeletion(tr, attachmentId);
    tr.setNodeAttribute(oldPicture.position, 'attachmentId', picture.id);
    return true;
  };
}

/** Replaces the title and body. Pictures that `version` lacks go at the end. */
export function restoreVersion(version) {
  return ({editor, tr}) => {
    const doc = parseNote(editor, version);
    const versionIds = findPictures(doc).map(({id}) => id);
    const newerPictures = findPictures(tr.doc)
      .filter(({id}) => !versionIds.includes(id))
      .map(({node}) => node);
    tr.replaceWith(0, tr.doc.content.size, [...doc.children, ...newerPictures]);
    tr.setSelection(Selection.atStart(tr.doc));
    return true;
  };
}

/** Links the selection or the link at the caret; otherwise inserts `text`. */
export function setLink({href, text}) {
  return ({commands, editor, tr}) => {
    commands.extendMarkRange('link');
    const mark = editor.schema.mark('link', {href});
    const {from, to, empty} = tr.selection;
    if (empty) {
      tr.replaceSelectionWith(editor.schema.text(text, [mark]), false);
    } else {
      tr.addMark(from, to, mark);
    }
    return true;
  };
}
