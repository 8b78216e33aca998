import {types} from 'mobx-state-tree';

const Report = types
  .model('Report')
  .actions(() => ({async load() {}, unload() {}}));

export default Report;
