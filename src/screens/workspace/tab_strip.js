import {observer} from 'mobx-react';
import {useContext, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from '../../components/app_context';
import Touchable from '../../components/controls/touchable';
import Icon from '../../components/icon';
import {ScreenWidthContext} from '../../components/layout/use_page_padding';
import AppText from '../../components/text/app_text';
import {createThemedStyles} from '../../components/themed_styles';
import {MIN_TARGET_SIZE, SPACING} from '../../theme/metrics';

const TabButton = observer(function TabButton({
  tab,
  isActive,
  ...touchableProps
}) {
  const {t} = useTranslation();
  const {subscription} = useStore();
  const styles = useStyles();
  const name = t(`workspace.tabs.${tab.id}`);
  const isLocked = tab.paidFeature && !subscription.canUse(tab.paidFeature);
  const color = isActive ? 'accent' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={isLocked ? t('subscription.lockedTab', {name}) : name}
      aria-selected={isActive}
      style={styles.tab}
      {...touchableProps}>
      <View style={[styles.label, isActive && styles.activeLabel]}>
        <AppText color={color} isBold={isActive} isCompact>
          {name}
        </AppText>
        {isLocked && <Icon name="lock" size={12} color={color} />}
      </View>
    </Touchable>
  );
});

/** The row of tab names. It keeps the active one centred. */
export default function TabStrip({tabs, activeTabId, onSelectTab}) {
  const styles = useStyles();
  const screenWidth = useContext(ScreenWidthContext);
  const scrollRef = useRef(null);
  const [centersByTabId, setCentersByTabId] = useState({});
  const activeCenter = centersByTabId[activeTabId] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({
      x: Math.max(0, activeCenter - screenWidth / 2),
      animated: false,
    });
  }, [activeCenter, screenWidth]);

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {tabs.map(tab => (
          <TabButton
            key={tab.id}
            tab={tab}
            isActive={tab.id === activeTabId}
            onPress={() => onSelectTab(tab.id)}
            onLayout={({nativeEvent: {layout}}) =>
              setCentersByTabId(centers => ({
                ...centers,
                [tab.id]: layout.x + layout.width / 2,
              }))
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  tab: {paddingHorizontal: SPACING.md},
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  activeLabel: {borderBottomColor: colors.accent},
}));
