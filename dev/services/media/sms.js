import {createElement, showDialog} from '../dom';
import {files as fileService} from '../platform/files';

/** Shows what a phone would hand to its messaging app, until it is closed. */
export async function showSms({text, files}) {
  const dialog = createElement('dialog', {
    ariaLabel: 'Text message',
    style:
      'width: 280px; box-shadow: 0 0 0 100vmax #0006; border: 0; border-radius: 16px; font: 15px system-ui',
  });
  dialog.append(
    createElement('h3', {textContent: 'A phone would send this text message'}),
    createElement('p', {
      textContent: text,
      style: 'white-space: pre-wrap; overflow-wrap: anywhere',
    }),
    ...files.map(({path, name}) =>
      createElement('img', {
        src: fileService.getUrl(path),
        alt: name,
        style: 'max-width: 96px; max-height: 96px; margin: 0 8px 8px 0',
      }),
    ),
    createElement('button', {
      textContent: 'Close',
      style: 'width: 100%; height: 44px; font: inherit',
      onclick: () => dialog.close(),
    }),
  );
  await showDialog(dialog);
}
