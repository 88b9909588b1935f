import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {StatusBar} from 'react-native';
import {getAttachmentLabel} from '../../rules/attachments';
import {DARK_THEME} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {ScreenHeader} from '../header/screen_header';
import {ThemeContext} from '../hooks/use_theme';
import {Screen} from '../layout/screen';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';
import {ZoomablePicture} from './zoomable_picture';

/** Shows a picture full screen. Resolves to 'edit', 'delete' or undefined. */
export function PictureViewer({attachment, canEdit}) {
  const closeSheet = useCloseSheet();
  const header = (
    <ScreenHeader
      title={getAttachmentLabel(attachment)}
      onBack={() => closeSheet()}>
      {canEdit && attachment.kind !== 'photo' && (
        <IconButton
          icon={Pencil}
          label={`Edit ${attachment.kind}`}
          onPress={() => closeSheet('edit')}
        />
      )}
      {canEdit && (
        <IconButton
          icon={Trash}
          label="Delete image"
          onPress={() => closeSheet('delete')}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Overlay>
      <ThemeContext value={DARK_THEME}>
        <StatusBar barStyle="light-content" />
        <Screen header={header}>
          <ZoomablePicture attachment={attachment} />
        </Screen>
      </ThemeContext>
    </Overlay>
  );
}
