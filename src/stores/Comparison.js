import {types} from 'mobx-state-tree';

const Comparison = types.model('Comparison').actions(() => ({}));

export default Comparison;
