import debounce from 'es-toolkit/compat/debounce';
import {reaction} from 'mobx';
import {addDisposer, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {MAX_NOTE_LENGTH} from '../../storage/schemas/note';
import {MS_PER_MINUTE} from '../../utils/dates';
import {toDeviceDate} from '../../utils/device_date';
import {isBlank, isWithinLength} from '../../utils/text';
import {createTimestamp} from '../timestamp';

const AUTOSAVE_DELAY_MS = 1000;
// Bounds what a crash can lose while typing or dictation never pauses.
const MAX_AUTOSAVE_DELAY_MS = 10000;
// After midnight, a note that is still being typed stays in the editor until this long a pause.
const ROLLOVER_IDLE_MS = 5 * MS_PER_MINUTE;

/** Today's note in the editor, with its autosave. */
const NoteDraft = types
  .model('NoteDraft')
  .volatile(() => ({
    noteId: null,
    text: '',
    createdAt: null,
    editedAt: 0,
    isDirty: false,
  }))
  .views(self => ({
    get identity() {
      return {id: self.noteId, clientId: getParent(self).clientId};
    },

    get date() {
      return self.createdAt
        ? toDeviceDate(self.createdAt)
        : getRoot(self).calendar.today;
    },

    get isTooLong() {
      return !isWithinLength(self.text, MAX_NOTE_LENGTH);
    },

    /** 'empty', 'saving', 'saved', 'failed' or 'tooLong'. */
    get status() {
      if (self.isTooLong) {
        return 'tooLong';
      }
      const saveState = getEnv(self).database.getSaveState(
        'note',
        self.identity,
      );
      if (saveState !== 'saved') {
        return saveState;
      }
      if (self.isDirty) {
        return 'saving';
      }
      return isBlank(self.text) ? 'empty' : 'saved';
    },

    get shouldRollOver() {
      const {now, today} = getRoot(self).calendar;
      return (
        self.date !== today &&
        now - self.editedAt >= ROLLOVER_IDLE_MS &&
        !self.isDirty
      );
    },
  }))
  .actions(self => {
    const {clock, createUuid, database} = getEnv(self);
    const scheduleSave = debounce(() => self.save(), AUTOSAVE_DELAY_MS, {
      maxWait: MAX_AUTOSAVE_DELAY_MS,
    });

    return {
      afterAttach() {
        addDisposer(self, scheduleSave.cancel);
        addDisposer(
          self,
          reaction(
            () => self.shouldRollOver,
            shouldRollOver => shouldRollOver && self.loadTodaysNote(),
          ),
        );
      },

      /** Replaces the draft with today's note from the journal, or with an empty one. */
      loadTodaysNote() {
        const {today} = getRoot(self).calendar;
        const note = getParent(self).journal.items.find(
          item => item.type === 'note' && item.date === today,
        );
        scheduleSave.cancel();
        self.noteId = note?.id ?? createUuid();
        self.text = note?.body ?? '';
        self.createdAt = note?.createdAt ?? null;
        self.isDirty = false;
      },

      setText(text) {
        self.text = text;
        self.createdAt ??= createTimestamp(self);
        self.editedAt = clock.now();
        self.isDirty = true;
        scheduleSave();
      },

      /** Saves now. A blank note is removed, and one over the limit stays unsaved in the editor. */
      save() {
        scheduleSave.cancel();
        if (!self.isDirty || self.isTooLong) {
          return Promise.resolve();
        }
        self.isDirty = false;
        const {journal} = getParent(self);
        if (isBlank(self.text)) {
          self.createdAt = null;
          journal.unsetNote(self.identity);
          return database.autosaveRemoval('note', self.identity);
        }
        const note = {
          ...self.identity,
          body: self.text,
          createdAt: self.createdAt,
          updatedAt: createTimestamp(self),
        };
        journal.setNote(note);
        return database.autosaveRecord('note', note);
      },
    };
  });

export default NoteDraft;
