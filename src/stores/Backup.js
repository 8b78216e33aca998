import {types} from 'mobx-state-tree';

const Backup = types.model('Backup').actions(() => ({}));

export default Backup;
