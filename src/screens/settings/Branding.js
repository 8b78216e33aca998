import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {useStore} from '../../components/app_context';
import LinkRow from '../../components/cells/link_row';
import AppTextInput from '../../components/controls/app_text_input';
import {FieldRow} from '../../components/forms/field_frame';
import useConfirmedDeletion from '../../components/hooks/use_confirmed_deletion';
import useDiscardGuard from '../../components/hooks/use_discard_guard';
import {CardList} from '../../components/layout/card';
import ScrollPage from '../../components/layout/scroll_page';
import Section from '../../components/layout/section';
import Banner from '../../components/status/banner';
import {MAX_BUSINESS_NAME_LENGTH} from '../../storage/schemas/settings';
import {SPACING} from '../../theme/metrics';
import HeaderPreview from './header_preview';

function BusinessNameField() {
  const {t} = useTranslation();
  const {branding, settings} = useStore();
  const [isValid, setIsValid] = useState(true);
  useDiscardGuard(!isValid);
  return (
    <CardList>
      <FieldRow
        isStacked
        label={t('branding.businessName')}
        error={isValid ? null : {message: 'tooLong'}}
        maxLength={MAX_BUSINESS_NAME_LENGTH}>
        <AppTextInput
          label={t('branding.businessName')}
          placeholder={t('branding.businessNamePlaceholder')}
          initialText={settings.businessName ?? ''}
          returnKeyType="done"
          onChangeText={text => setIsValid(branding.setBusinessName(text))}
        />
      </FieldRow>
    </CardList>
  );
}

function LogoSection({hasLogo, isUnreadable}) {
  const {t} = useTranslation();
  const {branding} = useStore();
  const confirmAndDelete = useConfirmedDeletion();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState(null);

  async function pickLogo() {
    Keyboard.dismiss();
    setFailure(null);
    setIsPicking(true);
    setFailure(await branding.pickLogo());
    setIsPicking(false);
  }

  function removeLogo() {
    setFailure(null);
    confirmAndDelete({
      title: t('branding.removal.title'),
      message: t('branding.removal.message'),
      doneMessage: t('branding.removal.done'),
      deleteRecord: () => branding.removeLogo(),
    });
  }

  return (
    <Section title={t('branding.logo.title')} footer={t('branding.logo.hint')}>
      {isUnreadable && <Banner message={t('branding.errors.unreadable')} />}
      {failure && (
        <Banner tone="error" message={t(`branding.errors.${failure}`)} />
      )}
      <CardList>
        <LinkRow
          icon="image"
          label={hasLogo ? t('branding.logo.replace') : t('branding.logo.pick')}
          disabled={isPicking}
          onPress={pickLogo}
        />
        {hasLogo && (
          <LinkRow
            icon="delete"
            label={t('branding.logo.remove')}
            trailingIcon={null}
            disabled={isPicking}
            onPress={removeLogo}
          />
        )}
      </CardList>
    </Section>
  );
}

/** Sets the business name and logo. Each change is saved at once. */
export default observer(function Branding() {
  const {t} = useTranslation();
  const {branding, calendar, settings} = useStore();
  const {businessName, logoUri} = settings;
  const [logo, setLogo] = useState({dataUri: null, isUnreadable: false});

  useEffect(() => {
    let isCurrent = true;
    branding.readLogo().then(result => isCurrent && setLogo(result));
    return () => {
      isCurrent = false;
    };
  }, [branding, logoUri]);

  return (
    <ScrollPage contentStyle={styles.content}>
      <Section
        title={t('branding.preview.title')}
        footer={t('branding.preview.hint')}>
        <HeaderPreview
          businessName={businessName}
          logoDataUri={logo.dataUri}
          today={calendar.today}
        />
      </Section>
      <BusinessNameField />
      <LogoSection
        hasLogo={logoUri !== null}
        isUnreadable={logo.isUnreadable}
      />
    </ScrollPage>
  );
});

const styles = StyleSheet.create({content: {gap: SPACING.lg}});
