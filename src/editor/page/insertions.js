// Tiptap commands that insert or replace whole blocks, and links.
import {createTable} from '@tiptap/extension-table';
import {Fragment} from '@tiptap/pm/model';
import {Selection} from '@tiptap/pm/state';
import {addPictureSources, findPictures} from './schema/picture';
import {isInTitle} from './schema/title';
import {parseNote} from './serialization';
import {allowPictureDeletion} from './transactions/picture_guard';

const NEW_TABLE_SIZE = 3;

/** Returns the top-level position at the caret, splitting a line if needed. */
function splitAtCaret(tr) {
  const {$to} = tr.selection;
  if ($to.depth === 0) {
    return $to.pos;
  }
  const isInLine = $to.depth === 1 && $to.parent.isTextblock && !isInTitle($to);
  if (isInLine && !$to.nodeBefore) {
    return $to.before();
  }
  if (isInLine && $to.nodeAfter) {
    tr.split($to.pos);
    return $to.pos + 1;
  }
  return $to.after(1);
}

/** Inserts `nodes` at the caret, which moves to the next line. Returns their position. */
export function insertTopLevel(tr, nodes) {
  const position = splitAtCaret(tr);
  const fragment = Fragment.from(nodes);
  if (!tr.doc.nodeAt(position)?.isTextblock) {
    tr.insert(position, tr.doc.type.schema.node('paragraph'));
  }
  tr.insert(position, fragment);
  tr.setSelection(Selection.near(tr.doc.resolve(position + fragment.size)));
  return position;
}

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
