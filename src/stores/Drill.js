import {types} from 'mobx-state-tree';

const Drill = types.model('Drill').actions(() => ({async load() {}}));

export default Drill;
