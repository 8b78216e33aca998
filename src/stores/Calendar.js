import {addDisposer, getEnv, types} from 'mobx-state-tree';
import {findTermEntry, getTermEntry} from '../bazi/solar_terms';
import {MS_PER_MINUTE, isSupportedDate} from '../utils/dates';
import {toDeviceDate} from '../utils/device_date';

/** The observable clock. It advances at the start of each minute, and so at midnight. */
const Calendar = types
  .model('Calendar')
  .volatile(() => ({now: 0, today: '', timerId: null}))
  .views(self => ({
    /** Outside the supported years there are no solar terms, and dated records are invalid. */
    get isTodaySupported() {
      return isSupportedDate(self.today);
    },

    get termMonthNumber() {
      return findTermEntry(self.now).monthNumber;
    },

    /** The entry of the term month in force. It derives from a number, so it changes only monthly. */
    get termEntry() {
      return getTermEntry(self.termMonthNumber);
    },
  }))
  .actions(self => ({
    afterCreate() {
      self.readClock();
      addDisposer(self, () => clearTimeout(self.timerId));
    },

    readClock() {
      self.now = getEnv(self).clock.now();
      self.today = toDeviceDate(self.now);
      clearTimeout(self.timerId);
      self.timerId = setTimeout(
        self.readClock,
        MS_PER_MINUTE - (self.now % MS_PER_MINUTE),
      );
    },
  }));

export default Calendar;
