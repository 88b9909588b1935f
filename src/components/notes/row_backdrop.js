import {Backdrop} from '../style/backdrop';

/** A row's text is not aligned to the pattern, so the pattern is fainter. */
export function RowBackdrop({background}) {
  return <Backdrop background={background} patternOpacity={0.6} />;
}
