import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useStore} from '../../components/app_context';
import {PickerRow} from '../../components/forms/field_frame';
import ClientPickerSheet from '../../components/sheets/client_picker_sheet';
import {formatFullName} from '../../locales/formatters';

/** Chooses the other client that a reading of `clientId` was about. */
export default observer(function PartnerField({clientId}) {
  const {t} = useTranslation();
  const {clients} = useStore();
  const {field} = useController({name: 'partnerClientId'});
  const sheetRef = useRef(null);
  const partner = clients.getClient(field.value);
  const hasChoices = clients.count > 1 || field.value !== null;

  return (
    <>
      <PickerRow
        label={t('notes.fields.partner')}
        valueText={
          field.value &&
          (partner ? formatFullName(partner) : t('notes.deletedClient'))
        }
        placeholder={hasChoices ? null : t('notes.noOtherClients')}
        disabled={!hasChoices}
        onPress={() => {
          Keyboard.dismiss();
          sheetRef.current.show();
        }}
      />
      <ClientPickerSheet
        ref={sheetRef}
        title={t('notes.choosePartner')}
        isOptional
        excludedClientId={clientId}
        selectedClientId={field.value}
        onSelect={field.onChange}
      />
    </>
  );
});
