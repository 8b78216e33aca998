import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CALCULATION_METHOD_OPTIONS} from '../../../bazi/calculation_method';
import {Divider} from '../../../components/layout/card';
import Row from '../../../components/layout/row';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import Badge from '../../../components/text/badge';
import {Paragraph} from './help_card';

function MethodOption({setting, value, isInUse}) {
  const {t} = useTranslation();
  return (
    <View accessible>
      <Row canWrap>
        <AppText isBold>
          {t(`method.settings.${setting}.${value}.name`)}
        </AppText>
        {isInUse && <Badge tone="accent" label={t('help.schools.inUse')} />}
      </Row>
      <AppText variant="footnote" color="textSecondary">
        {t(`method.settings.${setting}.${value}.description`)}
      </AppText>
    </View>
  );
}

export function SchoolsHelp({method}) {
  const {t} = useTranslation();
  return (
    <>
      <Paragraph>{t('help.schools.introduction')}</Paragraph>
      {Object.entries(CALCULATION_METHOD_OPTIONS).map(([setting, values]) => (
        <Fragment key={setting}>
          <SectionHeading title={t(`method.settings.${setting}.label`)} />
          {values.map(value => (
            <MethodOption
              key={value}
              setting={setting}
              value={value}
              isInUse={value === method[setting]}
            />
          ))}
          <Divider />
        </Fragment>
      ))}
      <Paragraph>{t('help.schools.omissions')}</Paragraph>
    </>
  );
}
