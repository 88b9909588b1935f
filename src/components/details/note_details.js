import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Cake from 'lucide-react-native/icons/cake';
import Calendar from 'lucide-react-native/icons/calendar';
import Flag from 'lucide-react-native/icons/flag';
import Hash from 'lucide-react-native/icons/hash';
import Repeat from 'lucide-react-native/icons/repeat';
import {formatAnniversaryCountdown} from '../../rules/anniversaries';
import {formatWallClock} from '../../rules/date_labels';
import {MOOD_LABELS, WEATHER_LABELS} from '../../rules/diary';
import {isOverdue} from '../../rules/due_dates';
import {formatRelativeToDay, suggestDateTime} from '../../rules/note_schedule';
import {PRIORITY_LABELS} from '../../rules/note_types';
import {isRepeating, REPEAT_LABELS} from '../../rules/repeats';
import {getDatePart} from '../../rules/wall_clock';
import {AlarmSheet} from './alarm_sheet';
import {AnniversarySheet} from './anniversary_sheet';
import {DiarySheet} from './diary_sheet';
import {DueDateSheet} from './due_date_sheet';
import {PrioritySheet} from './priority_sheet';
import {RepeatSheet} from './repeat_sheet';
import {TagsSheet} from './tags_sheet';

function describeDiary({diary}, {now}) {
  const labels = [MOOD_LABELS[diary.mood], WEATHER_LABELS[diary.weather]];
  return {
    name: 'Date, mood and weather',
    icon: BookHeart,
    Editor: DiarySheet,
    value: [formatWallClock(diary.date, now), ...labels]
      .filter(Boolean)
      .join(' · '),
  };
}

function describeAnniversary({anniversary}, {now}) {
  return {
    name: 'Anniversary',
    icon: Cake,
    Editor: AnniversarySheet,
    value: formatAnniversaryCountdown(anniversary, getDatePart(now)),
  };
}

function describeDueDate(note, {now}) {
  const {dueAt} = note;
  return {
    name: 'Due date',
    icon: Calendar,
    Editor: DueDateSheet,
    value: dueAt && formatWallClock(dueAt, now),
    isWarning: isOverdue(note, now),
    initialChanges: dueAt ? null : {dueAt: getDatePart(now)},
  };
}

function describeRepeat(note) {
  return {
    name: 'Repeat',
    icon: Repeat,
    Editor: RepeatSheet,
    value: isRepeating(note) ? REPEAT_LABELS[note.repeat] : null,
  };
}

function describeAlarm({alarmAt, dueAt}, {now, isPermissionDenied}) {
  const detail = {name: 'Alarm', icon: Bell, Editor: AlarmSheet};
  if (!alarmAt) {
    const initialAlarmAt = suggestDateTime(dueAt ?? now, now);
    return {...detail, initialChanges: {alarmAt: initialAlarmAt}};
  }
  const value = formatRelativeToDay(alarmAt, dueAt, now);
  if (isPermissionDenied) {
    return {
      ...detail,
      icon: BellOff,
      value: `${value} · Notifications off`,
      isWarning: true,
    };
  }
  return {...detail, value};
}

function describePriority({priority}) {
  return {
    name: 'Priority',
    icon: Flag,
    Editor: PrioritySheet,
    value: priority > 0 ? PRIORITY_LABELS[priority] : null,
  };
}

function describeTags({tags}) {
  return {
    name: 'Tags',
    icon: Hash,
    Editor: TagsSheet,
    value: tags.join(', '),
    maxChipWidth: 160,
  };
}

/**
 * Lists what the chips and the Details menu show. A detail without a `value`
 * has no chip, and `initialChanges` apply when its `Editor` opens.
 */
export function listNoteDetails(note, context) {
  return [
    note.diary && describeDiary,
    note.anniversary && describeAnniversary,
    describeDueDate,
    describeRepeat,
    describeAlarm,
    describePriority,
    describeTags,
  ]
    .filter(Boolean)
    .map(describeDetail => describeDetail(note, context));
}
