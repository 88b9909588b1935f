import {Keyboard} from 'react-native';
import {Touchable} from '../../controls/touchable';
import {useStores} from '../../hooks/use_stores';

/** A radio button that is drawn by its children. */
export function Choice({isChecked, onPress, ...props}) {
  const {haptics} = useStores().services;

  function handlePress() {
    // The keyboard hides the preview or most of the choices.
    Keyboard.dismiss();
    haptics.trigger('selection');
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={handlePress}
      {...props}
    />
  );
}
