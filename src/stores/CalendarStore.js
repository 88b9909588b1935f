import keyBy from 'lodash/keyBy';
import {types} from 'mobx-state-tree';
import {listDayMarks, listDayNotes} from '../db/calendar';
import {getClampedDate, getWallMonth, listMonthDates} from '../rules/months';
import {BaseModel} from './models/BaseModel';
import {LiveQuery} from './models/LiveQuery';
import {PagedQuery} from './models/PagedQuery';

/** Which kinds of item each day of the month has, by date. */
const DayMarks = LiveQuery.named('DayMarks')
  .views(self => ({
    get parameters() {
      return self.root.calendar.month;
    },
  }))
  .actions(self => ({
    async fetchResult() {
      const dates = listMonthDates(self.parameters);
      return keyBy(await listDayMarks(self.db, dates), 'date');
    },
  }));

const DayNotes = PagedQuery.named('DayNotes')
  .views(self => ({
    get parameters() {
      return self.root.calendar.selected_date;
    },
  }))
  .actions(self => ({
    fetchPage(page) {
      return listDayNotes(self.db, self.parameters, page);
    },
  }));

export const CalendarStore = BaseModel.named('CalendarStore')
  .props({
    day_marks: types.optional(DayMarks, {}),
    day_notes: types.optional(DayNotes, {}),
  })
  // While this is null, the selection follows today across midnight.
  .volatile(() => ({chosen_date: null}))
  .views(self => ({
    get selected_date() {
      return self.chosen_date ?? self.root.app.today;
    },
    get month() {
      return getWallMonth(self.selected_date);
    },
  }))
  .actions(self => ({
    selectDate(date) {
      self.chosen_date = date;
    },
    selectToday() {
      self.chosen_date = null;
    },
    selectMonth(month) {
      const isCurrentMonth = month === getWallMonth(self.root.app.today);
      self.chosen_date = isCurrentMonth ? null : getClampedDate(month, 1);
    },
  }));
