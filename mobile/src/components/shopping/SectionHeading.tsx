import type { Section } from '@meal-prep/core/shopping/sections';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSectionProgress } from '@/hooks/useShoppingList';
import { space } from '@/theme';

interface Props {
  section: Section;
  folded: boolean;
  onFold: (key: string, folded: boolean) => void;
}

export const SectionHeading = memo(function SectionHeading({
  section,
  folded,
  onFold,
}: Props): ReactElement {
  const { bought, total } = useSectionProgress(section);
  const done = bought === total;
  const status = done ? 'Done' : `${total - bought} left`;
  return (
    <View role="heading" aria-level={2}>
      <Touchable
        aria-label={`${section.title}, ${status}`}
        aria-expanded={!folded}
        onPress={() => onFold(section.key, !folded)}
        style={styles.heading}
      >
        <Text variant="label" style={styles.title}>
          {section.title}
        </Text>
        <Text variant="small" color={done ? 'ok' : 'muted'}>
          {status}
        </Text>
        <Icon name={folded ? 'chevron-down' : 'chevron-up'} size={18} color="muted" />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingLeft: space.md,
    paddingRight: 20,
    paddingVertical: space.xs,
  },
  title: { flex: 1 },
});
