import {keyBy} from 'es-toolkit/array/keyBy';
import {xor} from 'es-toolkit/array/xor';
import {flow, getEnv, getParent, getRoot, types} from 'mobx-state-tree';
import {renderReportHtml} from '../../documents/report/html';
import {REPORT_SECTIONS, buildReport} from '../../documents/report/model';
import {renderReportText} from '../../documents/report/text';
import {formatFullName} from '../../locales/formatters';
import {analyzeName} from '../../name_analysis/analysis';
import {TOPIC_IDS} from '../../readings/topics';
import {buildFileName} from '../../utils/file_names';
import {BYTE_ORDER_MARK} from '../../utils/file_signatures';
import {UnreadableLogoError} from '../report_errors';
import ReportWording from './ReportWording';

const EXPORT_FORMATS = {
  pdf: {extension: 'pdf', mimeType: 'application/pdf'},
  text: {extension: 'txt', mimeType: 'text/plain'},
};

/** One client's report: the chosen sections, and the way to a file. */
const Report = types
  .model('Report', {wording: types.optional(ReportWording, {})})
  .volatile(() => ({excludedSections: ['notes']}))
  .views(self => ({
    get nameAnalysis() {
      const {client, chart, nameAnalysis} = getParent(self);
      return analyzeName(
        client,
        chart,
        nameAnalysis.overrides,
        nameAnalysis.chosenForm,
      );
    },

    /** Returns why `section` cannot be made, or null when it can. */
    getUnavailableReason(section) {
      const {journal, partner} = getParent(self);
      switch (section) {
        case 'topics':
          return self.wording.omittedCount === TOPIC_IDS.length
            ? 'allTopicsOmitted'
            : null;
        case 'compatibility':
          if (getRoot(self).clients.count < 2) {
            return 'noOtherClient';
          }
          return partner ? null : 'noPartner';
        case 'name':
          return self.nameAnalysis.results ? null : 'missingStrokes';
        case 'notes':
          return journal.notes.length > 0 ? null : 'noNotes';
        default:
          return null;
      }
    },

    /** The sections that are ticked and can be made, in print order. */
    get sections() {
      return REPORT_SECTIONS.filter(
        section =>
          !self.excludedSections.includes(section) &&
          self.getUnavailableReason(section) === null,
      );
    },
  }))
  .actions(self => {
    const {fileSystem, pdfRenderer} = getEnv(self);

    /** Reads the workspace before any waiting, because the user may close it meanwhile. */
    function collectReportInput(t) {
      const {calendar, calculateClientChart, settings, subscription} =
        getRoot(self);
      subscription.assertCanUse('report');
      const {client, chart, partner, journal} = getParent(self);
      return {
        t,
        today: calendar.today,
        termEntry: calendar.termEntry,
        sections: self.sections,
        client,
        chart,
        partner: partner
          ? {client: partner, chart: calculateClientChart(partner)}
          : null,
        nameAnalysis: self.nameAnalysis,
        notes: journal.notes,
        businessName: settings.businessName,
        logoDataUri: null,
        message: self.wording.message,
        topicEdits: keyBy(self.wording.topicEdits, edit => edit.topicId),
      };
    }

    async function writePdf(path, input) {
      const {branding, files} = getRoot(self);
      const logo = await branding.readLogo();
      if (logo.isUnreadable) {
        throw new UnreadableLogoError();
      }
      const html = renderReportHtml(
        buildReport({...input, logoDataUri: logo.dataUri}),
        {hasPageMargins: pdfRenderer.needsCssMargins},
      );
      await files.writePdf(path, html);
    }

    /** Without a byte order mark, a viewer on a Japanese system may decode the file as Shift_JIS. */
    function writeText(path, input) {
      const text = renderReportText(buildReport(input));
      return fileSystem.writeText(path, BYTE_ORDER_MARK + text);
    }

    return {
      load() {
        return self.wording.load();
      },

      unload() {
        self.wording.unload();
      },

      toggleSection(section) {
        self.excludedSections = xor(self.excludedSections, [section]);
      },

      excludeNotes() {
        if (!self.excludedSections.includes('notes')) {
          self.toggleSection('notes');
        }
      },

      /** Resolves to the path of a PDF. Each call gives a new path. */
      createPreview: flow(function* (t) {
        const input = collectReportInput(t);
        const directory = yield getRoot(self).files.createTemporaryDirectory();
        const path = `${directory}/preview.pdf`;
        yield writePdf(path, input);
        return path;
      }),

      /** `format` is 'pdf' or 'text'. `destination` and the result are those of Files.exportFile. */
      exportReport: flow(function* (t, {format, destination}) {
        const input = collectReportInput(t);
        const {extension, mimeType} = EXPORT_FORMATS[format];
        const writeReport = format === 'pdf' ? writePdf : writeText;
        return yield getRoot(self).files.exportFile({
          fileName: buildFileName(
            [
              t('reportBuilder.fileName'),
              formatFullName(input.client),
              input.today,
            ],
            extension,
          ),
          mimeType,
          destination,
          writeFile: path => writeReport(path, input),
        });
      }),
    };
  });

export default Report;
