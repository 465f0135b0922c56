import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, space } from '@/theme';

export interface Choice<T> {
  value: T;
  name: string;
  detail?: string;
}

interface Props<T> {
  title: string;
  choices: Choice<T>[];
  chosen: T;
  onChoose: (value: T) => void;
  onClose: () => void;
}

export function ChoiceSheet<T extends string>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
}: Props<T>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, name, detail }) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={value === chosen}
            onPress={() => {
              onClose();
              onChoose(value);
            }}
            style={styles.choice}
          >
            <Text variant={value === chosen ? 'label' : 'body'} style={styles.name}>
              {name}
            </Text>
            {value === chosen && <Icon name="check" />}
            {detail !== undefined && <Text color="muted">{detail}</Text>}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    borderTopWidth: 1,
    borderTopColor: colors.faint,
  },
  name: { flex: 1 },
});
