import {LIGHT_THEME} from '../../theme/tokens';
import {useFolderStyle} from '../style/use_item_style';

const APP_STYLE = {color: LIGHT_THEME.accent};

/** Returns the style of `folder`, or of the app if there is none. */
export function usePadStyle(folder) {
  return useFolderStyle(folder ?? APP_STYLE);
}
