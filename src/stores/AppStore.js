import {toWallDateTime, getDatePart} from '../rules/wall_clock';
import {BaseModel} from './models/BaseModel';

const MINUTE_MS = 60000;

/** The app's foreground state, and the wall clock to the minute. */
export const AppStore = BaseModel.named('AppStore')
  .volatile(() => ({
    is_foreground: true,
    now: toWallDateTime(Date.now()),
    clock_timer: null,
  }))
  .views(self => ({
    get today() {
      return getDatePart(self.now);
    },
  }))
  .actions(self => ({
    afterAttach() {
      self.updateClock();
    },
    beforeDestroy() {
      clearTimeout(self.clock_timer);
    },
    updateClock() {
      self.now = toWallDateTime(Date.now());
      clearTimeout(self.clock_timer);
      self.clock_timer = setTimeout(
        self.updateClock,
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    },
    setForeground(isForeground) {
      self.is_foreground = isForeground;
      self.updateClock();
    },
  }));
