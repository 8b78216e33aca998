import {useTranslation} from 'react-i18next';
import FeatureRow from '../../components/cells/feature_row';
import {CardList} from '../../components/layout/card';

const POINT_ICONS = {
  interpretation: 'scroll',
  schools: 'book',
  privacy: 'lock',
};

export default function DisclaimerPoints() {
  const {t} = useTranslation();
  return (
    <CardList>
      {Object.entries(POINT_ICONS).map(([point, icon]) => (
        <FeatureRow
          key={point}
          icon={icon}
          title={t(`settings.disclaimer.${point}.title`)}
          description={t(`settings.disclaimer.${point}.body`)}
        />
      ))}
    </CardList>
  );
}
