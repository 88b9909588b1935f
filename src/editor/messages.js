// The app and the editor page exchange JSON `{type, ...fields}` messages.
//
// To the page:
//   openNote       {sessionId, noteType, title, bodyHtml, pictures}
//   closeNote      {}
//   runCommand     {name, argument}
//   flush          {}
//   resendText     {}
//   setAppearance  {css}
//   addFontFace    {family, base64, isBold, isItalic}
//
// From the page, each with the `sessionId` of its note:
//   changeText     {revision, title, bodyPatch}
//   changeState    {state}
//   finishFlush    {}
//   copy           {html, text}
//   showNotice     {message}
//   request        {name: 'openPicture' | 'editLink' | 'find', argument}

export function encodeMessage(type, fields) {
  return JSON.stringify({type, ...fields});
}

export function decodeMessage(json) {
  return JSON.parse(json);
}

/** The `state` of a changeState message while no note is open. */
export const INITIAL_PAGE_STATE = {
  activeCommands: [],
  disabledCommands: ['undo', 'redo'],
  hasSelection: false,
  textColorId: null,
  highlightId: null,
  href: null,
  matchCount: 0,
  matchIndex: -1,
};
