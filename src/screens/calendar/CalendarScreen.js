import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {DayHeader} from '../../components/calendar/day_header';
import {DayRow} from '../../components/calendar/day_row';
import {MonthGrid} from '../../components/calendar/month_grid';
import {MonthHeader} from '../../components/calendar/month_header';
import {ListRow} from '../../components/cells/list_row';
import {useLiveQuery} from '../../components/hooks/use_live_query';
import {useStores} from '../../components/hooks/use_stores';
import {useWindowLayout} from '../../components/hooks/use_window_layout';
import {Card} from '../../components/layout/card';
import {PagedList} from '../../components/layout/paged_list';
import {Screen} from '../../components/layout/screen';
import {LockedFoldersNotice} from '../../components/locks/locked_folders_notice';
import {useNoteMenu} from '../../components/notes/use_note_menu';

// Every tap on the grid replaces the list, so few rows are drawn off screen.
const DRAW_DISTANCE = 100;

export const CalendarScreen = observer(function CalendarScreen() {
  const {calendar, folders} = useStores();
  const {isLandscape, isWide} = useWindowLayout();
  const openNoteMenu = useNoteMenu();
  const hasTwoColumns = isLandscape && isWide;
  const {result, rows} = calendar.day_notes;
  useLiveQuery(calendar.day_marks);
  useLiveQuery(calendar.day_notes);
  return (
    <Screen header={<MonthHeader />}>
      <View style={styles.columns}>
        {hasTwoColumns && (
          <ScrollView
            style={styles.column}
            contentContainerStyle={styles.sideGrid}>
            <MonthGrid />
          </ScrollView>
        )}
        <View style={styles.column}>
          <PagedList
            query={calendar.day_notes}
            drawDistance={DRAW_DISTANCE}
            ListHeaderComponent={
              <>
                {!hasTwoColumns && (
                  <View style={styles.inlineGrid}>
                    <MonthGrid />
                  </View>
                )}
                <DayHeader />
              </>
            }
            renderItem={({item, index}) => (
              <DayRow
                note={item}
                date={result.parameters}
                isFirst={index === 0}
                isLast={index === rows.length - 1}
                onOpenMenu={openNoteMenu}
              />
            )}
            emptyState={
              <Card>
                <ListRow
                  label="Nothing on this day"
                  description="Tap + to add a to-do, a diary entry or an anniversary."
                />
              </Card>
            }
            ListFooterComponent={
              <LockedFoldersNotice
                folders={folders.locked}
                outcome="left out"
              />
            }
          />
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  column: {flex: 1},
  sideGrid: {paddingLeft: 6},
  // Overlaps the list's padding, so that a day is 44 wide on a 320 screen.
  inlineGrid: {marginHorizontal: -10},
});
