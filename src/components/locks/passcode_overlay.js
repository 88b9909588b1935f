import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {Button} from '../controls/button';
import {IconButton} from '../controls/icon_button';
import {Overlay} from '../sheets/overlay';
import {useCloseSheet} from '../sheets/sheet_context';

/**
 * Presents `pad`, a PasscodePad or PasscodeChallenge, as a sheet. Cancel
 * resolves it to undefined, and the optional `skipLabel` button to null.
 */
export function PasscodeOverlay({pad: Pad, skipLabel, ...padProps}) {
  const closeSheet = useCloseSheet();
  // A field cannot take the focus until its modal is presented.
  const [isShown, setIsShown] = useState(false);
  return (
    <Overlay onShow={() => setIsShown(true)}>
      <Pad
        hasFocus={isShown}
        leading={
          <IconButton icon={X} label="Cancel" onPress={() => closeSheet()} />
        }
        {...padProps}>
        {Boolean(skipLabel) && (
          <Button
            label={skipLabel}
            variant="text"
            tone="ink"
            onPress={() => closeSheet(null)}
          />
        )}
      </Pad>
    </Overlay>
  );
}
