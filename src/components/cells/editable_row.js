import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import {SPACING} from '../../theme/metrics';
import {useNativeComponents} from '../app_context';
import Touchable from '../controls/touchable';
import Icon from '../icon';
import AppText from '../text/app_text';
import {createThemedStyles} from '../themed_styles';

const ACTION_WIDTH = 72;

function SwipeActions({resetKey, actions, children}) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    swipeableRef.current.reset();
    setIsRevealed(false);
  }, [resetKey]);

  const renderAction = action => (
    <Touchable
      key={action.id}
      onPress={() => {
        swipeableRef.current.close();
        action.onPress();
      }}
      style={[styles.action, action.isDestructive && styles.destructiveAction]}>
      <Icon name={action.icon} color="onAccent" />
      <AppText variant="caption" color="onAccent" isBold isCompact>
        {action.title}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View style={[styles.actions, {width: actions.length * ACTION_WIDTH}]}>
          {isRevealed && actions.map(renderAction)}
        </View>
      )}>
      {children}
    </Swipeable>
  );
}

/**
 * A pressable list row whose record can be edited or deleted from a long-press menu, and with
 * `canSwipe` also by swiping. Leave `canSwipe` off inside the pager, which owns that gesture.
 * A swiped row closes when `resetKey` changes. Lists recycle rows, so it includes the record's id.
 */
export default function EditableRow({
  resetKey,
  canSwipe = false,
  onEdit,
  onDelete,
  ...menuProps
}) {
  const {t} = useTranslation();
  const {ContextMenu} = useNativeComponents();
  const actions = [
    {id: 'edit', title: t('common.edit'), icon: 'edit', onPress: onEdit},
    {
      id: 'delete',
      title: t('common.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: onDelete,
    },
  ];
  const row = <ContextMenu actions={actions} {...menuProps} />;
  return canSwipe ? (
    <SwipeActions resetKey={resetKey} actions={actions}>
      {row}
    </SwipeActions>
  ) : (
    row
  );
}

const useStyles = createThemedStyles(colors => ({
  content: {backgroundColor: colors.surface},
  actions: {flexDirection: 'row'},
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.accent,
  },
  destructiveAction: {backgroundColor: colors.danger},
}));
