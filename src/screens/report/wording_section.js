import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import LinkRow from '../../components/cells/link_row';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import {BrandingRow} from '../settings/branding_section';

export default observer(function WordingSection({workspace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, report} = workspace;
  const {message, topicEdits, rewrittenCount, omittedCount} = report.wording;
  return (
    <Section
      title={t('reportBuilder.wordingTitle')}
      footer={t('reportBuilder.wordingFooter')}>
      <CardList>
        <LinkRow
          icon="message"
          label={t('reportBuilder.message.title')}
          description={
            message
              ? t('reportBuilder.message.included')
              : t('reportBuilder.message.empty')
          }
          onPress={() => navigation.navigate('MessageEditor', {clientId})}
        />
        <LinkRow
          icon="edit"
          label={t('reportBuilder.topics.title')}
          description={
            topicEdits.length > 0
              ? t('reportBuilder.topics.summary', {
                  rewrittenCount,
                  omittedCount,
                })
              : t('reportBuilder.topics.unedited')
          }
          onPress={() => navigation.navigate('ReportTopics', {clientId})}
        />
        <BrandingRow />
      </CardList>
    </Section>
  );
});
