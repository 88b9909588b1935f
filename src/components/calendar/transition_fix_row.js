import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import {observer} from 'mobx-react';
import {SwitchRow} from '../cells/switch_row';
import {useStores} from '../hooks/use_stores';

export const TransitionFixRow = observer(function TransitionFixRow() {
  const {settings} = useStores();
  return (
    <SwitchRow
      label="Fix screen transitions"
      description="Holds the current orientation and turns off screen animations"
      icon={MoveHorizontal}
      isOn={settings.transitionFix}
      onChange={transitionFix => settings.update({transitionFix})}
    />
  );
});
