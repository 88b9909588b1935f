export function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

export function waitForEvent(target, type) {
  return new Promise(resolve =>
    target.addEventListener(type, resolve, {once: true}),
  );
}

/** Shows a modal `dialog` until it closes, and resolves to its returnValue. */
export async function showDialog(dialog) {
  document.body.append(dialog);
  dialog.showModal();
  await waitForEvent(dialog, 'close');
  dialog.remove();
  return dialog.returnValue;
}
