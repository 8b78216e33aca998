import {types} from 'mobx-state-tree';

const CsvTransfer = types.model('CsvTransfer').actions(() => ({}));

export default CsvTransfer;
