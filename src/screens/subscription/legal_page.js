import {useTranslation} from 'react-i18next';
import Card from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import AppText from '../../components/text/app_text';
import {FREE_CLIENT_LIMIT} from '../../stores/paid_features';

/** Shows the introduction and the sections of `legal.<documentId>`. */
export default function LegalPage({documentId}) {
  const {t} = useTranslation();
  const {introduction, sections} = t(`legal.${documentId}`, {
    returnObjects: true,
    limit: FREE_CLIENT_LIMIT,
  });
  return (
    <ScrollPage>
      <AppText variant="reading">{introduction}</AppText>
      {Object.entries(sections).map(([sectionId, {title, body}]) => (
        <Card key={sectionId}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="reading" selectable>
            {body}
          </AppText>
        </Card>
      ))}
    </ScrollPage>
  );
}
