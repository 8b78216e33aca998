import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {formatDate, formatFullName} from '../../locales/formatters';
import {findExcerpt} from '../../utils/excerpt';
import {useStore} from '../app_context';
import Row from '../layout/row';
import AppText from '../text/app_text';
import Badge from '../text/badge';
import ExcerptText from '../text/excerpt_text';
import EditableRow from './editable_row';
import {rowStyles} from './row_styles';

const PREVIEW_LINE_COUNT = 3;
// More than the preview lines hold, so that a very long note is not laid out whole.
const PREVIEW_LENGTH = 400;

const PartnerLine = observer(function PartnerLine({partnerClientId}) {
  const {t} = useTranslation();
  const partner = useStore().clients.getClient(partnerClientId);
  return (
    <AppText variant="caption" color="accent" numberOfLines={1}>
      {partner
        ? t('notes.partner', {name: formatFullName(partner)})
        : t('notes.deletedPartner')}
    </AppText>
  );
});

/** One of the journal's `items`. With a `foldedQuery`, it shows the matching excerpt. */
export default function JournalRow({item, foldedQuery, onEdit, onDelete}) {
  const {t} = useTranslation();
  const excerpt =
    foldedQuery === '' ? null : findExcerpt(item.text, foldedQuery);
  return (
    <EditableRow
      onPress={onEdit}
      onEdit={onEdit}
      onDelete={onDelete}
      style={rowStyles.stack}>
      <Row justify="space-between">
        <AppText variant="footnote" isBold>
          {formatDate(t, item.date)}
        </AppText>
        <Badge
          label={t(`notes.type.${item.type}`)}
          tone={item.type === 'note' ? 'neutral' : 'accent'}
        />
      </Row>
      {excerpt ? (
        <ExcerptText excerpt={excerpt} numberOfLines={PREVIEW_LINE_COUNT} />
      ) : (
        <AppText
          variant="footnote"
          color="textSecondary"
          numberOfLines={PREVIEW_LINE_COUNT}>
          {item.text.trim().slice(0, PREVIEW_LENGTH) || t('notes.noSummary')}
        </AppText>
      )}
      {item.partnerClientId && (
        <PartnerLine partnerClientId={item.partnerClientId} />
      )}
    </EditableRow>
  );
}
