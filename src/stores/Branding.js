import {types} from 'mobx-state-tree';

const Branding = types.model('Branding').actions(() => ({}));

export default Branding;
