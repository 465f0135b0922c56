import type { Tabs } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCookList } from '@/hooks/useCookList';
import { useLeftToBuy } from '@/hooks/useShoppingList';
import { colors, corners, fonts, MAX_CONTENT_WIDTH, space } from '@/theme';

const TABS: { route: string; title: string; icon: IconName }[] = [
  { route: 'index', title: 'Discover', icon: 'compass' },
  { route: 'to-cook', title: 'To Cook', icon: 'pot' },
  { route: 'shopping', title: 'Shopping', icon: 'shopping-cart' },
  { route: 'storage', title: 'Storage', icon: 'fridge' },
  { route: 'account', title: 'Account', icon: 'user' },
];

type Props = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export function TabBar({ state, navigation, insets }: Props): ReactElement {
  const counts: Partial<Record<string, number>> = {
    'to-cook': useCookList().length,
    shopping: useLeftToBuy(),
  };

  function open(route: string): void {
    // A list listens for this to scroll to its top.
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, title, icon }) => {
        const selected = state.routes[state.index].name === route;
        const color = selected ? 'ink' : 'muted';
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={title}
            aria-selected={selected}
            onPress={() => open(route)}
            style={styles.tab}
          >
            <View>
              <Icon name={icon} size={24} color={color} />
              {Boolean(counts[route]) && (
                <View style={styles.count}>
                  <Text variant="tiny" color="surface" maxFontSizeMultiplier={1}>
                    {counts[route]}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="tiny"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={selected && styles.selected}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.ground,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 60 },
  selected: { fontFamily: fonts.display },
  count: {
    position: 'absolute',
    top: -6,
    left: 16,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: corners.pill,
    backgroundColor: colors.ink,
  },
});
