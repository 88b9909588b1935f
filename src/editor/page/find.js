import {Extension} from '@tiptap/core';
import {TextSelection} from '@tiptap/pm/state';
import escapeRegExp from 'lodash/escapeRegExp';
import {
  getMatchHighlights,
  getSearchState,
  search,
  SearchQuery,
  setSearchState,
} from 'prosemirror-search';

export const Find = Extension.create({
  name: 'find',
  addProseMirrorPlugins: () => [search()],
});

export function getMatches(state) {
  return getMatchHighlights(state)
    .find()
    .sort((first, second) => first.from - second.from);
}

/** Returns the index of the match that is selected, or -1. */
export function getMatchIndex(state) {
  const {from, to} = state.selection;
  return getMatches(state).findIndex(
    match => match.from === from && match.to === to,
  );
}

/** Selects the first match at or after `position`, wrapping around. */
function selectMatch(tr, query, position) {
  const match = query.findNext(tr, position) ?? query.findNext(tr);
  if (match) {
    tr.setSelection(TextSelection.create(tr.doc, match.from, match.to));
  }
}

export function setFindText(text) {
  return ({tr}) => {
    // The literal mode lowercases the note, which shifts offsets after an "İ".
    const query = new SearchQuery({search: escapeRegExp(text), regexp: true});
    selectMatch(setSearchState(tr, query), query, 0);
    return true;
  };
}

// The library's own replace commands would expand "$1" and "\n" in `text`.
export function replaceMatch(text) {
  return ({editor, tr}) => {
    const {from, to} = tr.selection;
    if (getMatchIndex(editor.state) !== -1) {
      replaceRange(tr, {from, to}, text);
    }
    selectMatch(tr, getSearchState(editor.state).query, tr.mapping.map(to));
    return true;
  };
}

export function replaceAllMatches(text) {
  return ({editor, tr}) => {
    getMatches(editor.state)
      .reverse()
      .forEach(match => replaceRange(tr, match, text));
    return true;
  };
}

/** The new text has the formatting of the first character that it replaces. */
function replaceRange(tr, {from, to}, text) {
  const {marks, type} = tr.doc.nodeAt(from);
  tr.replaceWith(from, to, text ? type.schema.text(text, marks) : []);
}
