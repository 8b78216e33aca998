import backup from './backup';
import basis from './basis';
import board from './board';
import branding from './branding';
import clients from './clients';
import common from './common';
import compare from './compare';
import compatibility from './compatibility';
import crash from './crash';
import csv from './csv';
import drill from './drill';
import format from './format';
import help from './help';
import learn from './learn';
import legal from './legal';
import luck from './luck';
import marriage from './marriage';
import method from './method';
import monthly from './monthly';
import name from './name';
import notes from './notes';
import presentation from './presentation';
import report from './report';
import reportBuilder from './report_builder';
import scores from './scores';
import settings from './settings';
import subscription from './subscription';
import terms from './terms';
import today from './today';
import topics from './topics';
import trace from './trace';
import validation from './validation';
import workspace from './workspace';

export default {
  backup,
  basis,
  board,
  branding,
  clients,
  common,
  compare,
  compatibility,
  crash,
  csv,
  drill,
  format,
  help,
  learn,
  legal,
  luck,
  marriage,
  method,
  monthly,
  name,
  notes,
  presentation,
  report,
  reportBuilder,
  scores,
  settings,
  subscription,
  terms,
  today,
  topics,
  trace,
  validation,
  workspace,
};
