import {Node} from '@tiptap/core';
import {sendRequest} from '../app_messages';

/** Each picture is `{id, url, width, height, label}`. */
export function addPictureSources(editor, pictures) {
  for (const picture of pictures) {
    editor.storage.picture.sources.set(picture.id, picture);
  }
}

/** Returns `{node, position, id}` for each picture, in document order. */
export function findPictures(doc) {
  const pictures = [];
  doc.forEach((node, position) => {
    if (node.type.name === 'picture') {
      pictures.push({node, position, id: node.attrs.attachmentId});
    }
  });
  return pictures;
}

function createPictureView({editor, node}) {
  const {attachmentId} = node.attrs;
  const source = editor.storage.picture.sources.get(attachmentId);
  const dom = document.createElement('figure');
  if (source) {
    const image = dom.appendChild(document.createElement('img'));
    dom.style.setProperty('--picture-width', `${source.width}px`);
    dom.style.setProperty('--aspect-ratio', source.width / source.height);
    Object.assign(image, {
      alt: source.label,
      decoding: 'async',
      draggable: false,
      loading: 'lazy',
      src: source.url,
      // Focusing the editor would raise the keyboard under the viewer.
      onmousedown: event => event.preventDefault(),
      onclick: () => sendRequest(editor, 'openPicture', attachmentId),
    });
  }
  return {dom, stopEvent: event => event.target !== dom};
}

/** A picture stores its attachment's id. Its URL is never in the document. */
export const Picture = Node.create({
  name: 'picture',
  group: 'topLevel',
  atom: true,
  addStorage: () => ({sources: new Map()}),
  addAttributes: () => ({
    attachmentId: {parseHTML: element => element.dataset.attachmentId},
  }),
  parseHTML: () => [{tag: 'img[data-attachment-id]'}],
  renderHTML: ({node}) => [
    'img',
    {'data-attachment-id': node.attrs.attachmentId},
  ],
  addNodeView: () => createPictureView,
});
