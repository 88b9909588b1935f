import {Image} from 'react-native';
import {useStores} from '../hooks/use_stores';

/** The thumbnail of a note's first picture, if it has one. */
export function CoverImage({note, style}) {
  const {library} = useStores();
  if (!note.coverUri) {
    return null;
  }
  // The key stops a recycled cell from showing the previous note's picture.
  return (
    <Image
      key={note.coverUri}
      source={{uri: library.getFileUrl(note.coverUri)}}
      style={style}
    />
  );
}
