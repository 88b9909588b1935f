import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import * as v from 'valibot';
import {buildWallMonth, getMonthName, MONTH_NUMBERS} from '../../rules/months';
import {Button} from '../controls/button';
import {FormField} from '../controls/form_field';
import {IconButton} from '../controls/icon_button';
import {useForm} from '../hooks/use_form';
import {FormSheet} from '../sheets/form_sheet';
import {useCloseSheet} from '../sheets/sheet_context';

const SCHEMA = v.object({
  year: v.pipe(
    v.string(),
    v.regex(/^[1-9]\d{3}$/, 'Enter a year with four digits.'),
  ),
  monthNumber: v.number(),
});

/** Resolves to a 'YYYY-MM' month. */
export function MonthPickerSheet({month}) {
  const closeSheet = useCloseSheet();
  const [initialYear, initialMonthNumber] = month.split('-').map(Number);
  const form = useForm({
    schema: SCHEMA,
    initialValues: {year: String(initialYear), monthNumber: initialMonthNumber},
    onSubmit: ({year, monthNumber}) =>
      closeSheet(buildWallMonth(year, monthNumber)),
  });

  function addYears(yearCount) {
    const year = Number(form.values.year) || initialYear;
    form.setFieldValue('year', String(year + yearCount));
  }

  async function selectMonth(monthNumber) {
    await form.setFieldValue('monthNumber', monthNumber);
    await form.submitForm();
  }

  return (
    <FormSheet title="Go to month">
      <View style={styles.yearRow}>
        <FormField
          form={form}
          name="year"
          label="Year"
          inputMode="numeric"
          selectTextOnFocus
          style={styles.yearField}
          onSubmitEditing={form.submitForm}
        />
        <IconButton
          label="Previous year"
          icon={ChevronLeft}
          style={styles.yearButton}
          onPress={() => addYears(-1)}
        />
        <IconButton
          label="Next year"
          icon={ChevronRight}
          style={styles.yearButton}
          onPress={() => addYears(1)}
        />
      </View>
      <View style={styles.months}>
        {MONTH_NUMBERS.map(monthNumber => (
          <Button
            key={monthNumber}
            label={getMonthName(monthNumber).slice(0, 3)}
            aria-label={getMonthName(monthNumber)}
            variant={
              monthNumber === form.values.monthNumber ? 'primary' : 'secondary'
            }
            style={styles.month}
            onPress={() => selectMonth(monthNumber)}
          />
        ))}
      </View>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  yearRow: {flexDirection: 'row', gap: 4},
  yearField: {flex: 1},
  // Level with the input, which is below its label.
  yearButton: {marginTop: 24},
  months: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  month: {flexGrow: 1, flexBasis: '22%', paddingHorizontal: 4},
});
