import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import AppTextInput from '../../../components/controls/app_text_input';
import Icon from '../../../components/icon';
import Card from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import Banner from '../../../components/status/banner';
import AppText from '../../../components/text/app_text';
import {formatDate, formatInteger} from '../../../locales/formatters';
import {MAX_NOTE_LENGTH} from '../../../storage/schemas/note';
import {countCharacters} from '../../../utils/text';

const STATUS_STYLES = {
  saving: {color: 'textSecondary'},
  saved: {color: 'textSecondary', icon: 'check'},
  failed: {color: 'danger', icon: 'warning'},
  tooLong: {color: 'danger', icon: 'warning'},
};

function SaveStatus({status}) {
  const {t} = useTranslation();
  const {color, icon} = STATUS_STYLES[status];
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="caption" color={color}>
        {t(`notes.status.${status}`)}
      </AppText>
    </Row>
  );
}

function TooLongBanner({text}) {
  const {t} = useTranslation();
  const excessLength = countCharacters(text) - MAX_NOTE_LENGTH;
  return (
    <Banner
      tone="error"
      message={t('notes.tooLong', {
        count: excessLength,
        excessLength: formatInteger(excessLength),
        maxLength: formatInteger(MAX_NOTE_LENGTH),
      })}
    />
  );
}

/** The editor of today's note. */
export default observer(function NoteCard({noteDraft}) {
  const {t} = useTranslation();
  const {status} = noteDraft;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <AppText variant="caption" color="textSecondary">
          {t('notes.noteOfDate', {date: formatDate(t, noteDraft.date)})}
        </AppText>
        {status !== 'empty' && <SaveStatus status={status} />}
      </Row>
      {status === 'tooLong' && <TooLongBanner text={noteDraft.text} />}
      <AppTextInput
        key={noteDraft.noteId}
        multiline
        label={t('notes.editorLabel')}
        placeholder={t('notes.placeholder')}
        initialText={noteDraft.text}
        onChangeText={noteDraft.setText}
        onBlur={() => noteDraft.save()}
      />
    </Card>
  );
});
