import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import {observer} from 'mobx-react';
import {formatWallClock} from '../../rules/date_labels';
import {PRIORITY_LABELS} from '../../rules/note_types';
import {REPEAT_LABELS} from '../../rules/repeats';
import {getTimePart} from '../../rules/wall_clock';
import {Chip} from '../controls/chip';
import {useStores} from '../hooks/use_stores';

const CHIP_KINDS = {
  due: {icon: Calendar, formatLabel: formatWallClock},
  repeat: {icon: Repeat, formatLabel: repeat => REPEAT_LABELS[repeat]},
  tag: {icon: Hash, formatLabel: tag => tag},
  priority: {icon: Flag, formatLabel: priority => PRIORITY_LABELS[priority]},
};

function describeChip({kind, value}, now, isPermissionDenied) {
  const {icon, formatLabel} = CHIP_KINDS[kind];
  const label = formatLabel(value, now);
  const setsAlarm = kind === 'due' && getTimePart(value);
  return setsAlarm && isPermissionDenied
    ? {icon: BellOff, label: `${label} · Notifications off`}
    : {icon, label};
}

export const CaptureChips = observer(function CaptureChips({
  chips,
  inkColor,
  onRemove,
}) {
  const {app, reminders} = useStores();
  return chips.map(chip => (
    <Chip
      key={`${chip.kind}:${chip.value}`}
      {...describeChip(chip, app.now, reminders.is_permission_denied)}
      inkColor={inkColor}
      // The date that "every monday" implies has no phrase of its own.
      onRemove={chip.phrases.length > 0 ? () => onRemove(chip) : undefined}
    />
  ));
});
