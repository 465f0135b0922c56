import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAvoidedFoods } from '@/hooks/useAvoidance';
import { space, TOUCH_SIZE } from '@/theme';

/** Its count is the reminder that some dishes are hidden. */
export function AvoidButton(): ReactElement {
  const { avoidedAllergens, avoidedIngredientIds } = useAvoidedFoods();
  const count = avoidedAllergens.length + avoidedIngredientIds.length;
  return (
    <Touchable
      aria-label="Foods I avoid"
      onPress={() => router.navigate('/avoid')}
      style={styles.button}
    >
      <Icon name="slash" size={18} />
      <Text variant="tiny" maxFontSizeMultiplier={1.3}>
        {count > 0 ? `I avoid (${count})` : 'I avoid'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    marginRight: space.sm,
    paddingHorizontal: space.xs,
  },
});
