import {RenderHTMLSource} from '@native-html/render';
import once from 'lodash/once';
import {memo} from 'react';
import {addTextLinks} from '../../../rules/html/reading_rows';
import {getDeviceRegionCode} from '../../../rules/text_links';
import {MARGIN, MAX_COLUMN_WIDTH} from '../../../theme/tokens';
import {useWindowLayout} from '../../hooks/use_window_layout';

const getRegionCode = once(getDeviceRegionCode);

export const ReaderRow = memo(function ReaderRow({html}) {
  const {contentWidth} = useWindowLayout();
  return (
    <RenderHTMLSource
      source={{html: addTextLinks(html, getRegionCode())}}
      contentWidth={Math.min(contentWidth, MAX_COLUMN_WIDTH) - 2 * MARGIN}
    />
  );
});
