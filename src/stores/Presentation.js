import {types} from 'mobx-state-tree';

const Presentation = types.model('Presentation').actions(() => ({}));

export default Presentation;
