import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH_SIZE } from '@/theme';
import { ChoiceSheet, type Choice } from './ChoiceSheet';

interface Props<T> {
  /** Names the button, before the present choice, and the sheet. */
  title: string;
  choices: Choice<T>[];
  chosen: T;
  onChoose: (value: T) => void;
  variant: 'heading' | 'small';
}

export function DropDown<T extends string>({ variant, ...choice }: Props<T>): ReactElement {
  const [open, setOpen] = useState(false);
  const name = choice.choices.find(({ value }) => value === choice.chosen)?.name;
  return (
    <>
      <Touchable
        aria-label={`${choice.title}: ${name}`}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant={variant} numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={variant === 'heading' ? 20 : 16} />
      </Touchable>
      {open && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_SIZE },
  name: { flexShrink: 1 },
});
