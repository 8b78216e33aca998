import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from '../../components/app_context';
import useClientActions from '../../components/hooks/use_client_actions';
import {CardList} from '../../components/layout/card';
import Section from '../../components/layout/section';
import ClientPickerSheet from '../../components/sheets/client_picker_sheet';
import {REPORT_SECTIONS} from '../../documents/report/model';
import {formatFullName} from '../../locales/formatters';
import SectionRow from './section_row';

/** The nine checkboxes. A section that cannot be made says why and leads to the fix. */
export default observer(function SectionChecklist({workspace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {subscription} = useStore();
  const {addClient} = useClientActions();
  const sheetRef = useRef(null);
  const {clientId, client, partner, report} = workspace;
  const openPartnerPicker = () => sheetRef.current.show();

  function openTab(tabId) {
    workspace.selectTab(tabId);
    navigation.goBack();
  }

  const fixesByReason = {
    allTopicsOmitted: () => navigation.navigate('ReportTopics', {clientId}),
    noOtherClient: () => addClient({returnsToCaller: true}),
    noPartner: openPartnerPicker,
    missingStrokes: () => openTab('name'),
    noNotes: () => openTab('notes'),
  };

  function describeSection(section) {
    const reason = report.getUnavailableReason(section);
    if (reason) {
      return {
        isUnavailable: true,
        description: t(`reportBuilder.unavailable.${reason}.message`),
        actionLabel: t(`reportBuilder.unavailable.${reason}.action`),
        onAction: fixesByReason[reason],
      };
    }
    if (section === 'compatibility') {
      return {
        description: t('reportBuilder.partner', {
          name: formatFullName(partner),
        }),
        actionLabel: t('reportBuilder.changePartner'),
        onAction: openPartnerPicker,
      };
    }
    return section === 'notes'
      ? {description: t('reportBuilder.notesArePrivate')}
      : {};
  }

  return (
    <>
      <Section
        title={t('reportBuilder.sectionsTitle', {
          name: formatFullName(client),
        })}>
        <CardList>
          {REPORT_SECTIONS.map(section => (
            <SectionRow
              key={section}
              label={t(`report.sections.${section}`)}
              isChecked={report.sections.includes(section)}
              onToggle={() => report.toggleSection(section)}
              {...describeSection(section)}
            />
          ))}
        </CardList>
      </Section>
      {/* An open sheet would stay above the lock if the subscription lapsed. */}
      {subscription.canUse('report') && (
        <ClientPickerSheet
          ref={sheetRef}
          title={t('compatibility.choosePartner')}
          excludedClientId={clientId}
          selectedClientId={partner?.id}
          onSelect={workspace.selectPartner}
        />
      )}
    </>
  );
});
