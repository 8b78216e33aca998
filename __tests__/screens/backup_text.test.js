import i18n from '../../src/locales/i18n';
import japaneseText from '../../src/locales/ja/backup';
import {describeFailure} from '../../src/screens/data/backup_text';
import {BACKUP_TYPES} from '../../src/storage/backup_types';

it('names the record at fault in Japanese', () => {
  const message = describeFailure(i18n.getFixedT('ja'), {
    reason: 'invalidRecord',
    location: {type: 'historyEntry', number: 3},
  });

  expect(message).toContain('（鑑定履歴の3件目）');
});

it('has a name for every record type of a backup', () => {
  expect(Object.keys(japaneseText.recordTypes)).toEqual(BACKUP_TYPES);
});
