import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import TooFewClients from '../../components/chart_pair/too_few_clients';
import Button from '../../components/controls/button';
import ScrollPage from '../../components/layout/scroll_page';
import ClientPickerSheet from '../../components/sheets/client_picker_sheet';
import EmptyState from '../../components/status/empty_state';
import CompatibilityReading from './compatibility/compatibility_reading';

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
