import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import FactRow from '../../components/cells/fact_row';
import {rowStyles} from '../../components/cells/row_styles';
import ChartPairPage from '../../components/chart_pair/chart_pair_page';
import TooFewClients from '../../components/chart_pair/too_few_clients';
import Button from '../../components/controls/button';
import {PickerRow} from '../../components/forms/field_frame';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import SectionHeading from '../../components/layout/section_heading';
import ClientPickerSheet from '../../components/sheets/client_picker_sheet';
import EmptyState from '../../components/status/empty_state';
import AppText from '../../components/text/app_text';
import {formatFullName} from '../../locales/formatters';
import {formatPairNames} from '../../readings/chart_pair';
import {
  describeCompatibility,
  readCompatibility,
} from '../../readings/compatibility';
import SummarySection from './compatibility/summary_section';

const CompatibilityReading = observer(function CompatibilityReading({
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

function NoPartner({onOpenPicker}) {
  const {t} = useTranslation();
  return (
    <ScrollPage>
      <EmptyState
        icon="clients"
        title={t('compatibility.unselected.title')}
        message={t('compatibility.unselected.message')}>
        <Button
          label={t('compatibility.choosePartner')}
          onPress={onOpenPicker}
        />
      </EmptyState>
    </ScrollPage>
  );
}

/** Shows a partner who is already chosen, and offers no way to any other client. */
function PresentedCompatibility({client, chart, partner}) {
  const {t} = useTranslation();
  if (partner) {
    return (
      <CompatibilityReading client={client} chart={chart} partner={partner} />
    );
  }
  return (
    <ScrollPage>
      <EmptyState
        icon="clients"
        title={t('presentation.noPartner.title')}
        message={t('presentation.noPartner.message')}
      />
    </ScrollPage>
  );
}

const CompatibilityWithPicker = observer(function CompatibilityWithPicker({
  workspace,
  client,
  chart,
}) {
  const {t} = useTranslation();
  const {clients, subscription} = useStore();
  const sheetRef = useRef(null);
  const isUnlocked = subscription.canUse('compatibility');
  // A locked tab previews the reading with another client behind the blur.
  const partner = isUnlocked
    ? workspace.partner
    : clients.sorted.find(({id}) => id !== client.id);
  const openPicker = () => sheetRef.current?.show();

  if (clients.count < 2) {
    return (
      <TooFewClients
        title={t('compatibility.noOtherClient.title')}
        message={t('compatibility.noOtherClient.message')}
      />
    );
  }
  return (
    <>
      {partner ? (
        <CompatibilityReading
          client={client}
          chart={chart}
          partner={partner}
          onOpenPicker={openPicker}
        />
      ) : (
        <NoPartner onOpenPicker={openPicker} />
      )}
      {isUnlocked && (
        <ClientPickerSheet
          ref={sheetRef}
          title={t('compatibility.choosePartner')}
          excludedClientId={client.id}
          selectedClientId={partner?.id}
          onSelect={workspace.selectPartner}
        />
      )}
    </>
  );
});

export default observer(function CompatibilityTab({workspace, client, chart}) {
  const {presentation} = useStore();
  return presentation.isActive ? (
    <PresentedCompatibility
      client={client}
      chart={chart}
      partner={workspace.partner}
    />
  ) : (
    <CompatibilityWithPicker
      workspace={workspace}
      client={client}
      chart={chart}
    />
  );
});
