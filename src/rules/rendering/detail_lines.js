import {formatAnniversary} from '../anniversaries';
import {formatTime, formatWallDate} from '../date_labels';
import {MOOD_LABELS, WEATHER_LABELS} from '../diary';
import {PRIORITY_LABELS} from '../note_types';
import {REPEAT_LABELS} from '../repeats';

// Never "Today": a shared note is read on another day.
function formatAbsoluteDate(wallClock) {
  return [formatWallDate(wallClock, 'EEE d MMMM yyyy'), formatTime(wallClock)]
    .filter(Boolean)
    .join(', ');
}

/** Returns a line such as "Priority: High" for each detail that is set. */
export function listDetailLines(note) {
  const {diary, anniversary, dueAt, repeat, alarmAt, priority, tags} = note;
  return Object.entries({
    Date: diary && formatAbsoluteDate(diary.date),
    Mood: MOOD_LABELS[diary?.mood],
    Weather: WEATHER_LABELS[diary?.weather],
    Anniversary: anniversary && formatAnniversary(anniversary),
    Due: dueAt && formatAbsoluteDate(dueAt),
    Repeats: repeat !== 'none' && REPEAT_LABELS[repeat],
    Alarm: alarmAt && formatAbsoluteDate(alarmAt),
    Priority: priority > 0 && PRIORITY_LABELS[priority],
    Status: note.done && 'Done',
    Tags: tags.map(tag => `#${tag}`).join(' '),
  })
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);
}
