import board from './board';
import clients from './clients';
import common from './common';
import format from './format';
import notes from './notes';
import settings from './settings';
import terms from './terms';
import validation from './validation';
import workspace from './workspace';

export default {
  board,
  clients,
  common,
  format,
  notes,
  settings,
  terms,
  validation,
  workspace,
};
