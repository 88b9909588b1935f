import {Text} from '../controls/text';

/** An excerpt of a note's text in the note's font and ink. */
export function NotePreview({noteStyle, numberOfLines, children}) {
  if (!children) {
    return null;
  }
  return (
    <Text
      variant="detail"
      numberOfLines={numberOfLines}
      font={noteStyle.font}
      style={{color: noteStyle.background.ink}}>
      {children}
    </Text>
  );
}
