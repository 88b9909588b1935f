import {observer} from 'mobx-react';
import {useState} from 'react';
import {useStores} from '../hooks/use_stores';
import {Card} from '../layout/card';
import {useCloseSheet} from '../sheets/sheet_context';
import {StylePicker} from './picker/style_picker';
import {StyleFormSheet} from './style_form_sheet';
import {StyleSample} from './style_sample';
import {useItemStyle} from './use_item_style';

// Every folder has its own colour and icon, so those need no default.
const DEFAULT_STYLE_FIELDS = ['themeId', 'font', 'fontSize'];

export const DefaultStyleSheet = observer(function DefaultStyleSheet() {
  const {settings} = useStores();
  const closeSheet = useCloseSheet();
  const [defaultStyle, setDefaultStyle] = useState(settings.defaultStyle);
  const itemStyle = useItemStyle(defaultStyle);

  async function saveStyle() {
    if (await settings.update({defaultStyle})) {
      closeSheet(true);
    }
  }

  return (
    <StyleFormSheet
      title="Default style"
      isDirty={defaultStyle !== settings.defaultStyle}
      onSave={saveStyle}>
      <StylePicker
        fields={DEFAULT_STYLE_FIELDS}
        itemStyle={itemStyle}
        // A photo's file belongs to one library, and settings outlive it.
        canUsePhoto={false}
        preview={
          <Card>
            <StyleSample itemStyle={itemStyle} />
          </Card>
        }
        onChange={changes => setDefaultStyle({...defaultStyle, ...changes})}
      />
    </StyleFormSheet>
  );
});
