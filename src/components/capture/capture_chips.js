import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import {observer} from 'mobx-react';
import {formatWallClock} from '../../rules/date_labels';
import {PRIORITY_LABELS} from '../../rules/note_types';
import {REPEAT_LABELS} from '../../rules/repeats';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';

const CHIP_KINDS = {
  due: {icon: Calendar, formatLabel: formatWallClock},
  repeat: {icon: Repeat, formatLabel: repeat => REPEAT_LABELS[repeat]},
  tag: {icon: Hash, formatLabel: tag => tag},
  priority: {icon: Flag, formatLabel: priority => PRIORITY_LABELS[priority]},
};

export const CaptureChips = observer(function CaptureChips({
  chips,
  inkColor,
  onRemove,
}) {
  const {now} = useStores().app;
  return chips.map(chip => (
    <Chip
      key={`${chip.kind}:${chip.value}`}
      icon={CHIP_KINDS[chip.kind].icon}
      label={CHIP_KINDS[chip.kind].formatLabel(chip.value, now)}
      inkColor={inkColor}
      // The date that "every monday" implies has no phrase of its own.
      onRemove={chip.phrases.length > 0 ? () => onRemove(chip) : undefined}
    />
  ));
});
