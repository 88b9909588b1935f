import range from 'lodash/range';
import {StyleSheet} from 'react-native';
import {
  getMaxAnniversaryDay,
  normalizeAnniversary,
} from '../../rules/anniversaries';
import {MAX_REMIND_DAYS_BEFORE} from '../../rules/limits';
import {FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR} from '../../rules/lunar';
import {getMonthName, MONTH_NUMBERS} from '../../rules/months';
import {MARGIN} from '../../theme/tokens';
import {formatCount} from '../../utils/format_count';
import {NotificationsOffRow} from '../calendar/notifications_off_row';
import {SwitchRow} from '../cells/switch_row';
import {SegmentedControl} from '../controls/segmented_control';
import {AnniversarySummary} from './anniversary_summary';
import {DetailSheet} from './detail_sheet';
import {SelectRow} from './select_row';
import {SheetCaption} from './sheet_caption';

const CALENDAR_OPTIONS = [
  {value: false, label: 'Solar'},
  {value: true, label: 'Lunar'},
];

function formatNotice(dayCount) {
  return dayCount === 0
    ? 'On the day'
    : `${formatCount(dayCount, 'day')} before`;
}

export function AnniversarySheet({note: {anniversary}, onChange}) {
  const updateAnniversary = changes =>
    onChange({anniversary: normalizeAnniversary({...anniversary, ...changes})});
  return (
    <DetailSheet title="Anniversary">
      <SegmentedControl
        options={CALENDAR_OPTIONS}
        value={anniversary.isLunar}
        onChange={isLunar => updateAnniversary({isLunar})}
        style={styles.calendars}
      />
      {anniversary.isLunar && (
        <SheetCaption>
          {`The Chinese lunar calendar, from ${FIRST_LUNAR_YEAR} to ${LAST_LUNAR_YEAR}.`}
        </SheetCaption>
      )}
      <SelectRow
        label="Month"
        options={MONTH_NUMBERS}
        value={anniversary.month}
        formatOption={anniversary.isLunar ? String : getMonthName}
        onChange={month => updateAnniversary({month})}
      />
      <SelectRow
        label="Day"
        options={range(1, getMaxAnniversaryDay(anniversary) + 1)}
        value={anniversary.day}
        onChange={day => updateAnniversary({day})}
      />
      {anniversary.isLunar && (
        <SwitchRow
          label="Leap month"
          description="A year without it uses the regular month."
          isOn={anniversary.isLeapMonth}
          onChange={isLeapMonth => updateAnniversary({isLeapMonth})}
        />
      )}
      <SelectRow
        label="Remind me"
        options={range(MAX_REMIND_DAYS_BEFORE + 1)}
        value={anniversary.remindDaysBefore}
        formatOption={formatNotice}
        onChange={remindDaysBefore => updateAnniversary({remindDaysBefore})}
      />
      <NotificationsOffRow />
      <AnniversarySummary anniversary={anniversary} />
    </DetailSheet>
  );
}

const styles = StyleSheet.create({calendars: {marginHorizontal: MARGIN}});
