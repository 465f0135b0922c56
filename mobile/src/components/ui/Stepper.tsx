import { MAX_SERVINGS, MIN_SERVINGS } from '@meal-prep/core/catalog/vocabulary';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, outlined, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  value: number;
  onChange: (value: number) => void;
  /** Completes the buttons' names: "More servings", "Fewer servings". */
  noun: string;
  min: number;
  max: number;
  icon?: IconName;
}

export function Stepper({ value, onChange, noun, min, max, icon }: Props): ReactElement {
  return (
    <View role="group" aria-label={`${value} ${noun}`} style={styles.pill}>
      <IconButton
        icon="minus"
        size={16}
        label={`Fewer ${noun}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.value}>
        {icon && <Icon name={icon} size={15} />}
        <Text aria-live="polite">{value}</Text>
      </View>
      <IconButton
        icon="plus"
        size={16}
        label={`More ${noun}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

interface ServingsProps extends Pick<Props, 'value' | 'onChange'> {
  /** The recipe's title, where a screen has several steppers. */
  of?: string;
}

export function ServingsStepper({ of, ...rest }: ServingsProps): ReactElement {
  const noun = of ? `servings of ${of}` : 'servings';
  return <Stepper icon="user" noun={noun} min={MIN_SERVINGS} max={MAX_SERVINGS} {...rest} />;
}

const styles = StyleSheet.create({
  pill: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: corners.pill,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 28,
  },
});
