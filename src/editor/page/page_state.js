import {redoDepth, undoDepth} from '@tiptap/pm/history';
import {getMatches, getMatchIndex} from './find';
import {FORMAT_COMMANDS} from './format_commands';
import {isInTitle} from './schema/title';

function filterCommands(predicate) {
  return Object.keys(FORMAT_COMMANDS).filter(name =>
    predicate(FORMAT_COMMANDS[name]),
  );
}

/** Returns what the app's header, toolbar and find bar show. */
export function getPageState(editor) {
  const {state} = editor;
  const hasSelection = !state.selection.empty;
  const isInBody = !isInTitle(state.selection.$to);
  return {
    activeCommands: filterCommands(({isActive}) => isActive?.(editor)),
    disabledCommands: [
      ...filterCommands(
        ({isEnabled}) => !isInBody || isEnabled?.(editor) === false,
      ),
      ...(hasSelection ? [] : ['cut', 'copy']),
      ...(undoDepth(state) > 0 ? [] : ['undo']),
      ...(redoDepth(state) > 0 ? [] : ['redo']),
    ],
    hasSelection,
    textColorId: editor.getAttributes('textColor').colorId ?? null,
    highlightId: editor.getAttributes('highlight').colorId ?? null,
    href: editor.getAttributes('link').href ?? null,
    matchCount: getMatches(state).length,
    matchIndex: getMatchIndex(state),
  };
}
