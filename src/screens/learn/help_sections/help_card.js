import {useTranslation} from 'react-i18next';
import ExpandableRow from '../../../components/cells/expandable_row';
import {CardList} from '../../../components/layout/card';
import AppText from '../../../components/text/app_text';

export function Paragraph({children}) {
  return <AppText variant="reading">{children}</AppText>;
}

/** A card that expands to `children`. Its title and summary are under the key `help.<name>`. */
export default function HelpCard({name, children}) {
  const {t} = useTranslation();
  const summary = (
    <>
      <AppText variant="heading">{t(`help.${name}.title`)}</AppText>
      <AppText variant="footnote" color="textSecondary">
        {t(`help.${name}.summary`)}
      </AppText>
    </>
  );
  return (
    <CardList>
      <ExpandableRow summary={summary}>{children}</ExpandableRow>
    </CardList>
  );
}
