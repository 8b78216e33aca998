import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../../components/app_context';
import FactRow from '../../../components/cells/fact_row';
import {rowStyles} from '../../../components/cells/row_styles';
import ChartPairPage from '../../../components/chart_pair/chart_pair_page';
import {PickerRow} from '../../../components/forms/field_frame';
import {CardList} from '../../../components/layout/card';
import SectionHeading from '../../../components/layout/section_heading';
import AppText from '../../../components/text/app_text';
import {formatFullName} from '../../../locales/formatters';
import {formatPairNames} from '../../../readings/chart_pair';
import {
  describeCompatibility,
  readCompatibility,
} from '../../../readings/compatibility';
import SummarySection from './summary_section';

/** The reading of `client` with `partner`, who can be changed only if `onOpenPicker` is given. */
export default observer(function CompatibilityReading({
  client,
  chart,
  partner,
  onOpenPicker,
}) {
  const {t} = useTranslation();
  const partnerChart = useStore().calculateClientChart(partner);
  const names = formatPairNames(t, client, partner);
  const {headline, sections} = describeCompatibility(
    t,
    readCompatibility(chart, partnerChart),
    names,
  );
  return (
    <ChartPairPage
      charts={[chart, partnerChart]}
      names={names}
      header={
        <CardList>
          {onOpenPicker ? (
            <PickerRow
              label={t('compatibility.partner')}
              valueText={formatFullName(partner)}
              onPress={onOpenPicker}
            />
          ) : (
            <FactRow label={t('compatibility.partner')}>
              <AppText align="right" style={rowStyles.fill}>
                {formatFullName(partner)}
              </AppText>
            </FactRow>
          )}
          <AppText
            variant="title"
            role="heading"
            align="center"
            style={rowStyles.stack}>
            {headline}
          </AppText>
        </CardList>
      }>
      <SectionHeading title={t('compatibility.summaryTitle')} />
      {sections.map(section => (
        <SummarySection key={section.id} section={section} />
      ))}
    </ChartPairPage>
  );
});
