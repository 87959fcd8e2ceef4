import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface TabDefinition {
  /** The route's file name. */
  name: string;
  label: string;
  icon: IconName;
  badgeCount?: number;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: TabDefinition[];
}

export function TabBar({ tabs, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      collapsable={false}
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={icon} color={color} />
              {badgeCount > 0 && (
                <AppText
                  variant="tag"
                  color="onAccent"
                  isCentered
                  maxFontSizeMultiplier={1}
                  style={styles.badge}
                >
                  {badgeCount}
                </AppText>
              )}
            </View>
            <AppText
              variant="tag"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surfaceVariant,
  },
  tab: { flex: 1, alignItems: 'center' },
  indicator: {
    width: 54,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: 0,
    minWidth: 21,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.danger,
  },
}));
