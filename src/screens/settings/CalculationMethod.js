import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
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
import {createThemedStyles} from '../../components/themed_styles';
import {isDefaultMethod} from '../../readings/chart_conditions';
import {SPACING} from '../../theme/metrics';

function MethodOption({setting, value, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = t(`method.settings.${setting}.${value}.name`);
  const isDefault = value === DEFAULT_CALCULATION_METHOD[setting];
  return (
    <View style={isSelected && styles.selectedOption}>
      <ChoiceRow
        // Every row has an icon, so that selecting one does not reflow its description.
        icon={isSelected ? 'checkCircle' : 'circle'}
        trailingIcon={null}
        label={isDefault ? t('method.defaultOption', {name}) : name}
        description={t(`method.settings.${setting}.${value}.description`)}
        isSelected={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

function MethodSetting({setting, selectedValue, onSelect}) {
  const {t} = useTranslation();
  const label = t(`method.settings.${setting}.label`);
  return (
    <Section title={label}>
      <CardList role="radiogroup" aria-label={label}>
        {CALCULATION_METHOD_OPTIONS[setting].map(value => (
          <MethodOption
            key={value}
            setting={setting}
            value={value}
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
  const styles = useStyles();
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

const useStyles = createThemedStyles(colors => ({
  content: {gap: SPACING.lg},
  selectedOption: {backgroundColor: colors.accentTint},
}));
