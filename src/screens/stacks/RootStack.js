import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {SheetProvider} from 'react-native-actions-sheet';
import BackButton from '../../components/header/back_button';
import CancelButton from '../../components/header/cancel_button';
import CloseButton from '../../components/header/close_button';
import {renderScreenFrame} from '../../components/layout/screen_frame';
import {TEXT_VARIANTS} from '../../theme/typography';
import ClientEditor from '../clients/ClientEditor';
import Backup from '../data/Backup';
import CsvImport from '../data/CsvImport';
import HistoryEntryEditor from '../journal/HistoryEntryEditor';
import NoteEditor from '../journal/NoteEditor';
import Drill from '../learn/Drill';
import Help from '../learn/Help';
import MessageEditor from '../report/MessageEditor';
import ReportBuilder from '../report/ReportBuilder';
import ReportPreview from '../report/ReportPreview';
import ReportTopics from '../report/ReportTopics';
import TopicEditor from '../report/TopicEditor';
import Branding from '../settings/Branding';
import CalculationMethod from '../settings/CalculationMethod';
import Disclaimer from '../settings/Disclaimer';
import Licenses from '../settings/Licenses';
import Paywall from '../subscription/Paywall';
import Privacy from '../subscription/Privacy';
import Terms from '../subscription/Terms';
import Workspace from '../workspace/Workspace';
import useNavigationTheme from './navigation_theme';
import TabNavigator from './TabNavigator';
import '../../components/sheets/sheets';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  title: '',
  headerShadowVisible: false,
  headerBackVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: {fontSize: TEXT_VARIANTS.large.fontSize, fontWeight: '600'},
  headerLeft: () => <BackButton />,
};
const EDITOR_OPTIONS = {
  presentation: 'modal',
  headerLeft: () => <CancelButton />,
};
const MODAL_OPTIONS = {
  presentation: 'modal',
  headerLeft: () => <CloseButton />,
};

export default function RootStack() {
  const {t} = useTranslation();
  const theme = useNavigationTheme();
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <SheetProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{headerShown: false}}
          />
          <Stack.Group screenLayout={renderScreenFrame}>
            <Stack.Screen
              name="Workspace"
              component={Workspace}
              // A full-screen back gesture would take the pager's swipes.
              options={{fullScreenGestureEnabled: false}}
            />
            <Stack.Screen
              name="Disclaimer"
              component={Disclaimer}
              options={{title: t('settings.disclaimer.title')}}
            />
            <Stack.Screen
              name="Licenses"
              component={Licenses}
              options={{title: t('settings.licenses.title')}}
            />
            <Stack.Screen
              name="Drill"
              component={Drill}
              options={{title: t('drill.title')}}
            />
            <Stack.Screen
              name="Help"
              component={Help}
              options={{title: t('help.title')}}
            />
            <Stack.Screen
              name="ReportBuilder"
              component={ReportBuilder}
              options={{title: t('reportBuilder.title')}}
            />
            <Stack.Screen
              name="ReportTopics"
              component={ReportTopics}
              options={{title: t('reportBuilder.topics.title')}}
            />
            <Stack.Screen
              name="ReportPreview"
              component={ReportPreview}
              // A full-screen back gesture would take the drags across a zoomed page.
              options={{
                title: t('reportBuilder.preview.title'),
                fullScreenGestureEnabled: false,
              }}
            />
            <Stack.Screen
              name="Branding"
              component={Branding}
              options={{title: t('branding.title')}}
            />
            <Stack.Screen
              name="Backup"
              component={Backup}
              options={{title: t('backup.title')}}
            />
            <Stack.Screen
              name="CsvImport"
              component={CsvImport}
              options={{title: t('csv.title')}}
            />
            <Stack.Screen
              name="CalculationMethod"
              component={CalculationMethod}
              options={{title: t('method.title')}}
            />
          </Stack.Group>
          <Stack.Group
            screenLayout={renderScreenFrame}
            screenOptions={EDITOR_OPTIONS}>
            <Stack.Screen
              name="ClientEditor"
              component={ClientEditor}
              options={({route}) => ({
                title: t(
                  route.params.clientId ? 'clients.edit' : 'clients.add',
                ),
              })}
            />
            <Stack.Screen
              name="HistoryEntryEditor"
              component={HistoryEntryEditor}
              options={({route}) => ({
                title: t(
                  route.params.recordId
                    ? 'notes.editReading'
                    : 'notes.recordReading',
                ),
              })}
            />
            <Stack.Screen
              name="NoteEditor"
              component={NoteEditor}
              options={{title: t('notes.editNote')}}
            />
            <Stack.Screen
              name="MessageEditor"
              component={MessageEditor}
              options={{title: t('reportBuilder.message.editorTitle')}}
            />
            <Stack.Screen
              name="TopicEditor"
              component={TopicEditor}
              options={{title: t('reportBuilder.topicEditor.title')}}
            />
          </Stack.Group>
          <Stack.Group
            screenLayout={renderScreenFrame}
            screenOptions={MODAL_OPTIONS}>
            <Stack.Screen name="Paywall" component={Paywall} />
            <Stack.Screen
              name="Terms"
              component={Terms}
              options={{title: t('legal.terms.title')}}
            />
            <Stack.Screen
              name="Privacy"
              component={Privacy}
              options={{title: t('legal.privacy.title')}}
            />
          </Stack.Group>
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
