import basis from './basis';
import board from './board';
import clients from './clients';
import common from './common';
import compare from './compare';
import compatibility from './compatibility';
import crash from './crash';
import drill from './drill';
import format from './format';
import help from './help';
import learn from './learn';
import legal from './legal';
import luck from './luck';
import marriage from './marriage';
import monthly from './monthly';
import name from './name';
import notes from './notes';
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
  basis,
  board,
  clients,
  common,
  compare,
  compatibility,
  crash,
  drill,
  format,
  help,
  learn,
  legal,
  luck,
  marriage,
  monthly,
  name,
  notes,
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
