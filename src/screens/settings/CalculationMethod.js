import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CALCULATION_METHOD_OPTIONS,
  DEFAULT_CALCULATION_METHOD,
} from '../../bazi/calculation_method';
import {useServices, useStore} from '../../components/app_context';
import ChoiceRow from '../../components/cells/choice_row';
import Button from '../../components/controls/button';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import Section from '../../components/layout/section';
import AppText from '../../components/text/app_text';
import {isDefaultMethod} from '../../readings/chart_conditions';
import {SPACING} from '../../theme/metrics';

function MethodSetting({setting, selectedValue, onSelect}) {
  const {t} = useTranslation();
  const label = t(`method.settings.${setting}.label`);

  function getOptionLabel(value) {
    const name = t(`method.settings.${setting}.${value}.name`);
    return value === DEFAULT_CALCULATION_METHOD[setting]
      ? t('method.defaultOption', {name})
      : name;
  }

  return (
    <Section title={label}>
      <CardList role="radiogroup" aria-label={label}>
        {CALCULATION_METHOD_OPTIONS[setting].map(value => (
          <ChoiceRow
            key={value}
            // Every row has an icon, so that selecting one does not reflow its description.
            icon={value === selectedValue ? 'circleDot' : 'circle'}
            trailingIcon={null}
            label={getOptionLabel(value)}
            description={t(`method.settings.${setting}.${value}.description`)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </CardList>
    </Section>
  );
}

export default observer(function CalculationMethod() {
  const {t} = useTranslation();
  const {settings} = useStore();
  const {toast} = useServices();
  const {calculationMethod} = settings;

  function resetMethod() {
    settings.update({calculationMethod: DEFAULT_CALCULATION_METHOD});
    toast.showMessage(t('method.resetDone'));
  }

  return (
    <ScrollPage contentStyle={styles.content}>
      <AppText variant="reading">{t('method.introduction')}</AppText>
      {Object.keys(CALCULATION_METHOD_OPTIONS).map(setting => (
        <MethodSetting
          key={setting}
          setting={setting}
          selectedValue={calculationMethod[setting]}
          onSelect={value =>
            settings.update({
              calculationMethod: {...calculationMethod, [setting]: value},
            })
          }
        />
      ))}
      <Button
        variant="secondary"
        icon="reset"
        label={t('method.reset')}
        disabled={isDefaultMethod(calculationMethod)}
        onPress={resetMethod}
      />
    </ScrollPage>
  );
});

const styles = StyleSheet.create({content: {gap: SPACING.lg}});
