import {findTermEntry} from '../../src/bazi/solar_terms';
import {REPORT_SECTIONS} from '../../src/documents/report/model';
import i18n from '../../src/locales/i18n';
import {analyzeName} from '../../src/name_analysis/analysis';
import {buildClient, buildNote, buildPartner} from './builders';
import {buildClientChart} from './charts';

const TODAY = '2027-01-08';

/** Returns the input of buildReport for a full report, with charts that follow the two clients. */
export function buildReportInput({
  language = 'ja',
  client = buildClient(),
  partnerClient = buildPartner(),
  calculationMethod,
  ...overrides
} = {}) {
  const [chart, partnerChart] = [client, partnerClient].map(person =>
    buildClientChart(person, calculationMethod),
  );
  return {
    t: i18n.getFixedT(language),
    today: TODAY,
    termEntry: findTermEntry(Date.parse(TODAY)),
    sections: REPORT_SECTIONS,
    client,
    chart,
    partner: {client: partnerClient, chart: partnerChart},
    nameAnalysis: analyzeName(client, chart),
    notes: [buildNote()],
    businessName: '月見堂 鑑定室',
    logoDataUri: null,
    message: null,
    topicEdits: {},
    ...overrides,
  };
}
