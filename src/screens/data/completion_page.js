import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Button from '../../components/controls/button';
import PageFooter from '../../components/layout/page_footer';
import MessagePage from './message_page';

/** Ends a restore or an import, and leads to the client list. `children` give the details. */
export default function CompletionPage({title, message, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <MessagePage icon="checkCircle" title={title} message={message}>
        {children}
      </MessagePage>
      <PageFooter>
        <Button
          label={t('backup.showClients')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Clients'})}
        />
      </PageFooter>
    </>
  );
}
