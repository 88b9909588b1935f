import {Extension} from '@tiptap/core';
import {Plugin} from '@tiptap/pm/state';
import {sendToApp} from './app_messages';
import {pasteContent} from './paste';
import {findPictures} from './schema/picture';
import {serializeText} from './serialization';

function readTransfer(dataTransfer) {
  return {
    html: dataTransfer.getData('text/html'),
    text:
      dataTransfer.getData('text/plain') ||
      dataTransfer.getData('text/uri-list'),
  };
}

/** A cut leaves its pictures where they are. The next paste moves them. */
function recordCopy(editor, isCut) {
  const {doc, selection} = editor.state;
  editor.storage.clipboard.cutPictureIds = findPictures(doc)
    .filter(
      ({position}) =>
        isCut && position >= selection.from && position < selection.to,
    )
    .map(({id}) => id);
}

/** A native button gives the page no user gesture, so the app writes the copy. */
export function copySelection(editor, {isCut}) {
  const {dom, text} = editor.view.serializeForClipboard(
    editor.state.selection.content(),
  );
  recordCopy(editor, isCut);
  sendToApp(editor, 'copy', {html: dom.innerHTML, text});
}

function createEventHandlers(editor) {
  return {
    copy: () => recordCopy(editor, false),
    cut: () => recordCopy(editor, true),
    paste(view, event) {
      event.preventDefault();
      pasteContent(editor, readTransfer(event.clipboardData));
    },
    // An Android keyboard's own clipboard inserts text without a paste event.
    beforeinput(view, event) {
      if (
        event.inputType === 'insertText' &&
        event.data?.trim().includes('\n')
      ) {
        event.preventDefault();
        pasteContent(editor, {text: event.data});
      }
    },
    drop(view, event) {
      const target = view.posAtCoords({
        left: event.clientX,
        top: event.clientY,
      });
      if (target && !view.dragging) {
        event.preventDefault();
        editor.commands.setTextSelection(target.pos);
        pasteContent(editor, readTransfer(event.dataTransfer));
      }
    },
  };
}

export const Clipboard = Extension.create({
  name: 'clipboard',
  addStorage: () => ({cutPictureIds: []}),
  addProseMirrorPlugins() {
    const props = {
      clipboardTextSerializer: slice => serializeText(slice.content),
      handleDOMEvents: createEventHandlers(this.editor),
    };
    return [new Plugin({props})];
  },
});
