import {MOOD_LABELS, WEATHER_LABELS} from '../../rules/diary';
import {MOOD_ICONS, WEATHER_ICONS} from '../calendar/diary_options';
import {Chip} from '../controls/chip';
import {ChipGroup} from './chip_group';
import {DetailSheet} from './detail_sheet';
import {PickerRow} from './picker_row';

const GROUPS = [
  {field: 'mood', title: 'Mood', labels: MOOD_LABELS, icons: MOOD_ICONS},
  {
    field: 'weather',
    title: 'Weather',
    labels: WEATHER_LABELS,
    icons: WEATHER_ICONS,
  },
];

export function DiarySheet({note: {diary}, onChange}) {
  const updateDiary = changes => onChange({diary: {...diary, ...changes}});
  return (
    <DetailSheet title="Diary">
      <PickerRow
        mode="date"
        wallClock={diary.date}
        onChange={date => updateDiary({date})}
      />
      {GROUPS.map(({field, title, labels, icons}) => (
        <ChipGroup key={field} title={title}>
          {Object.entries(labels).map(([value, label]) => (
            <Chip
              key={value}
              label={label}
              icon={icons[value]}
              isSelected={value === diary[field]}
              onPress={() =>
                updateDiary({[field]: value === diary[field] ? null : value})
              }
            />
          ))}
        </ChipGroup>
      ))}
    </DetailSheet>
  );
}
