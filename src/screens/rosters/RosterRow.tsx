import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { PanelRow } from '@/components/Panel';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Roster } from '@/domain/roster/types';
import { useDeleteConfirmation } from '@/hooks/useDeleteConfirmation';
import { useFormatters } from '@/i18n/useFormatters';
import { useAppNavigation } from '@/navigation/routes';
import { useActions } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

export const RosterRow = memo(function RosterRow({ roster, isFirst }: { roster: Roster; isFirst: boolean }) {
  const { t } = useTranslation();
  const { formatCaption, formatDay } = useFormatters();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { deleteRoster } = useActions();
  const confirmDelete = useDeleteConfirmation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [areActionsVisible, setAreActionsVisible] = useState(false);

  const actions = [
    {
      name: 'rename',
      label: t('common.rename'),
      icon: 'edit-2',
      background: 'primaryContainer',
      color: 'primary',
      onPress: () => navigation.navigate('RosterNameSheet', { rosterId: roster.id }),
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-2',
      background: 'error',
      color: 'onError',
      onPress: () => confirmDelete(roster.name, t('rosters.deleteMessage'), () => deleteRoster(roster.id)),
    },
  ] as const;

  function handlePress() {
    if (areActionsVisible) swipeableRef.current?.close();
    else navigation.navigate('Roster', { rosterId: roster.id });
  }

  function renderActions() {
    return (
      <View aria-hidden={!areActionsVisible} style={styles.actions}>
        {actions.map(({ name, label, icon, background, color, onPress }) => (
          <Touchable
            key={name}
            role="button"
            label={label}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
            style={[styles.action, { backgroundColor: colors[background] }]}
          >
            <Icon name={icon} size={18} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <PanelRow isFirst={isFirst}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderActions}
        onSwipeableOpenStartDrag={() => setAreActionsVisible(true)}
        onSwipeableWillOpen={() => setAreActionsVisible(true)}
        onSwipeableClose={() => setAreActionsVisible(false)}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
      >
        <ListRow
          icon="users"
          title={roster.name}
          caption={formatCaption([
            t('count.members', { count: roster.members.length }),
            t('rosters.lastUsed', { day: formatDay(roster.lastUsedAt, 'day') }),
          ])}
          onPress={handlePress}
          onLongPress={() => swipeableRef.current?.openRight()}
          accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
        />
      </Swipeable>
    </PanelRow>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
});
