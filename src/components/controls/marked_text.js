import {Text as NativeText} from 'react-native';

/** Renders `{text, isMarked}` segments inside an enclosing Text. */
export function MarkedText({segments, markStyle}) {
  return segments.map(({text, isMarked}, index) => (
    <NativeText key={index} style={isMarked && markStyle}>
      {text}
    </NativeText>
  ));
}
