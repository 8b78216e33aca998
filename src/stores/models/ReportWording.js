import {flow, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {describeReadingBody} from '../../readings/reading';
import {readTopics} from '../../readings/topics';
import {hashChart} from '../../storage/chart_hash';
import {createExclusiveFlow} from '../exclusive_flow';

const UNEDITED_TOPIC = {isOmitted: false, headline: null, body: null};

function hasCustomText({headline, body}) {
  return headline !== null || body !== null;
}

function hasChanges(edit) {
  return edit.isOmitted || hasCustomText(edit);
}

/** Text that equals the original is stored as null, so that it follows the chart and language. */
function toCustomText(text, originalText) {
  return text.trim() === originalText ? null : text.trim();
}

/** The practitioner's own words in one client's report: the message and the topic edits. */
const ReportWording = types
  .model('ReportWording')
  .volatile(() => ({message: null, topicEdits: []}))
  .views(self => ({
    get workspace() {
      return getParent(self, 2);
    },

    /**
     * Each topic as it would print in the language of `t`:
     * `{id, title, headline, body, original, isOmitted, isRewritten, needsReview}`.
     */
    describeTopics(t) {
      const {chart} = self.workspace;
      return readTopics(chart, getRoot(self).calendar.today).map(reading => {
        const {title, headline, passages} = describeReadingBody(t, reading);
        const original = {headline, body: passages.join('\n\n')};
        const edit = self.getTopicEdit(reading.id);
        return {
          id: reading.id,
          title,
          headline: edit.headline ?? original.headline,
          body: edit.body ?? original.body,
          original,
          isOmitted: edit.isOmitted,
          isRewritten: hasCustomText(edit),
          needsReview: self.editsToReview.includes(edit),
        };
      });
    },

    getTopicEdit(topicId) {
      return (
        self.topicEdits.find(edit => edit.topicId === topicId) ?? UNEDITED_TOPIC
      );
    },

    /** The edits that were made for a chart other than the current one. */
    get editsToReview() {
      const chartHash = hashChart(self.workspace.chart);
      return self.topicEdits.filter(edit => edit.chartHash !== chartHash);
    },

    get omittedCount() {
      return self.topicEdits.filter(edit => edit.isOmitted).length;
    },

    get rewrittenCount() {
      return self.topicEdits.filter(hasCustomText).length;
    },
  }))
  .actions(self => {
    const {database} = getEnv(self);

    function assertCanEdit() {
      getRoot(self).subscription.assertCanUse('report');
    }

    /** Returns the edit of `topicId` with `changes`, as made for the current chart. */
    function buildTopicEdit(topicId, changes) {
      const {clientId, chart} = self.workspace;
      return {
        ...self.getTopicEdit(topicId),
        clientId,
        topicId,
        chartHash: hashChart(chart),
        ...changes,
      };
    }

    function setTopicEdit(edit) {
      self.topicEdits = [
        ...self.topicEdits.filter(({topicId}) => topicId !== edit.topicId),
        edit,
      ].filter(hasChanges);
    }

    function* writeTopicEdit(topicId, changes) {
      assertCanEdit();
      const edit = buildTopicEdit(topicId, changes);
      yield database.writeRecords([
        {type: 'topicEdit', record: edit, isRemoval: !hasChanges(edit)},
      ]);
      setTopicEdit(edit);
    }

    function autosaveTopicEdit(topicId, changes) {
      assertCanEdit();
      const edit = buildTopicEdit(topicId, changes);
      setTopicEdit(edit);
      return hasChanges(edit)
        ? database.autosaveRecord('topicEdit', edit)
        : database.autosaveRemoval('topicEdit', edit);
    }

    return {
      load: flow(function* () {
        const {clientId} = self.workspace;
        const record = yield database.readRecord('reportMessage', {clientId});
        self.message = record?.body ?? null;
        self.topicEdits = yield database.readRecords('topicEdit', clientId);
      }),

      unload() {
        self.message = null;
        self.topicEdits = [];
      },

      /** Blank `text` removes the message. */
      saveMessage: createExclusiveFlow(self, function* (text) {
        assertCanEdit();
        const record = {clientId: self.workspace.clientId, body: text.trim()};
        yield database.writeRecords([
          {type: 'reportMessage', record, isRemoval: record.body === ''},
        ]);
        self.message = record.body || null;
      }),

      /** `topic` is an item of describeTopics. */
      rewriteTopic: createExclusiveFlow(
        self,
        function* (topic, {headline, body}) {
          yield* writeTopicEdit(topic.id, {
            headline: toCustomText(headline, topic.original.headline),
            body: toCustomText(body, topic.original.body),
          });
        },
      ),

      resetTopic: createExclusiveFlow(self, function* (topicId) {
        yield* writeTopicEdit(topicId, {headline: null, body: null});
      }),

      setTopicOmitted(topicId, isOmitted) {
        // Ticking a box is no review of the text, so an existing edit keeps its hash.
        return autosaveTopicEdit(topicId, {
          ...self.getTopicEdit(topicId),
          isOmitted,
        });
      },

      markTopicReviewed(topicId) {
        return autosaveTopicEdit(topicId, {});
      },
    };
  });

export default ReportWording;
