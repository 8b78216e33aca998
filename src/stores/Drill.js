import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {generateQuestion, KINDS_BY_TOPIC} from '../readings/drill/questions';
import {summarizeDrillStats} from '../readings/drill/stats';

/** The drill's current question and its daily statistics. */
const Drill = types
  .model('Drill', {
    status: types.optional(
      types.enumeration(['loading', 'ready', 'failed']),
      'loading',
    ),
    topic: types.optional(
      types.enumeration(Object.keys(KINDS_BY_TOPIC)),
      'all',
    ),
    selectedChoice: types.maybeNull(types.string),
  })
  .volatile(() => ({stats: [], question: null, latestLoadId: 0}))
  .views(self => ({
    get summary() {
      return summarizeDrillStats(self.stats, getRoot(self).calendar.today);
    },

    get isAnswered() {
      return self.selectedChoice !== null;
    },

    get isCorrect() {
      return self.isAnswered && self.selectedChoice === self.question.answer;
    },
  }))
  .actions(self => {
    const {database, random} = getEnv(self);

    return {
      /** Reads the statistics again on every call, because a restore can replace them. */
      load: flow(function* () {
        const loadId = ++self.latestLoadId;
        self.status = 'loading';
        const stats = yield database.readRecords('drillStat').catch(() => null);
        if (loadId === self.latestLoadId) {
          self.stats = stats ?? [];
          self.status = stats ? 'ready' : 'failed';
        }
      }),

      showNextQuestion() {
        self.question = generateQuestion(
          random,
          self.topic,
          getRoot(self).calculationMethod,
        );
        self.selectedChoice = null;
      },

      selectTopic(topic) {
        if (topic !== self.topic) {
          self.topic = topic;
          self.showNextQuestion();
        }
      },

      /** Counts `choice` once, and only after a load, so that it never overwrites unread counts. */
      submitAnswer(choice) {
        if (self.isAnswered || self.status !== 'ready') {
          return;
        }
        self.selectedChoice = choice;
        const {date, asked, correct} = self.summary.todayStat;
        const todayStat = {
          date,
          asked: asked + 1,
          correct: self.isCorrect ? correct + 1 : correct,
        };
        self.stats = [
          ...self.stats.filter(stat => stat.date !== date),
          todayStat,
        ];
        database.autosaveRecord('drillStat', todayStat);
      },
    };
  });

export default Drill;
