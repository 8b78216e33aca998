import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import AddClientButton from '../../components/header/add_client_button';
import SortMenuButton from '../../components/header/sort_menu_button';
import Icon from '../../components/icon';
import Row from '../../components/layout/row';
import {renderScreenFrame} from '../../components/layout/screen_frame';
import AppText from '../../components/text/app_text';
import {createThemedStyles} from '../../components/themed_styles';
import {SPACING} from '../../theme/metrics';
import ClientList from '../clients/ClientList';
import Compare from '../compare/Compare';
import Learn from '../learn/Learn';
import Settings from '../settings/Settings';

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 56;

function getTabColor(isFocused) {
  return isFocused ? 'accent' : 'textSecondary';
}

function buildTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    headerTitle: () => (
      <AppText role="heading" variant="display" allowFontScaling={false}>
        {title}
      </AppText>
    ),
    tabBarIcon: ({focused}) => (
      <Icon name={icon} size={24} color={getTabColor(focused)} />
    ),
    tabBarLabel: ({focused}) => (
      <AppText
        variant="caption"
        color={getTabColor(focused)}
        isBold={focused}
        allowFontScaling={false}>
        {title}
      </AppText>
    ),
  };
}

export default function TabNavigator() {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenFrame}
      screenOptions={{
        headerShadowVisible: false,
        headerTitleAlign: 'left',
        headerRightContainerStyle: styles.headerButtons,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.tabBar, {height: TAB_BAR_HEIGHT + insets.bottom}],
      }}>
      <Tab.Screen
        name="Clients"
        component={ClientList}
        options={{
          ...buildTabOptions(t('clients.title'), 'clients'),
          headerRight: () => (
            <Row gap={null}>
              <SortMenuButton />
              <AddClientButton />
            </Row>
          ),
        }}
      />
      <Tab.Screen
        name="Compare"
        component={Compare}
        options={buildTabOptions(t('compare.title'), 'compare')}
      />
      <Tab.Screen
        name="Learn"
        component={Learn}
        options={buildTabOptions(t('learn.title'), 'book')}
      />
      <Tab.Screen
        name="Settings"
        component={Settings}
        options={buildTabOptions(t('settings.title'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles(colors => ({
  headerButtons: {paddingRight: SPACING.sm},
  tabBar: {backgroundColor: colors.surface},
}));
