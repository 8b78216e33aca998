import {types} from 'mobx-state-tree';

const NameAnalysis = types
  .model('NameAnalysis')
  .actions(() => ({async load() {}, unload() {}}));

export default NameAnalysis;
