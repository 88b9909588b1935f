// NotePage forwards these events to the app, with the open note's session id.

export function sendToApp(editor, type, fields) {
  editor.emit('appMessage', type, fields);
}

export function showNotice(editor, message) {
  sendToApp(editor, 'showNotice', {message});
}

/** Asks the app to open one of its own views. Returns true, for key bindings. */
export function sendRequest(editor, name, argument) {
  sendToApp(editor, 'request', {name, argument});
  return true;
}
