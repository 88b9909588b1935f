export const EDITOR_SERVICES = {
  // read() resolves to `{html, text}`, where `html` is null for plain text.
  // write({html, text}) stores both forms.
  clipboard: ['read', 'write'],
};

export const EDITOR_VIEWS = [
  // A transparent view that runs `html` and lets it load the library's files.
  // Props: html, onLoad(), onMessage(json), onError(error), onTerminate() before
  // the page loads again, and a ref with postMessage(json) and requestFocus().
  'EditorHost',
];
