import { formatAmount } from '@meal-prep/core/amounts/format';
import { scaleAmount } from '@meal-prep/core/amounts/scale';
import type { Portion } from '@meal-prep/core/cooking/session';
import { listOf } from '@meal-prep/core/cooking/words';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ALLERGEN_NAMES } from '@/components/discover/wording';
import { ServingsStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSetting';
import { colors, corners, outlined, space } from '@/theme';
import { Section } from './Section';

interface Props extends Portion {
  onChangeServings: (servings: number) => void;
}

export function Ingredients({ recipe, servings, onChangeServings }: Props): ReactElement {
  const measures = useSetting('measures');
  const allergens = recipe.allergens.map((allergen) => ALLERGEN_NAMES[allergen].toLowerCase());
  return (
    <Section
      title="Ingredients"
      control={<ServingsStepper value={servings} onChange={onChangeServings} />}
    >
      <View role="list" aria-label="Ingredients" style={styles.list}>
        {recipe.ingredients.map((line, place) => (
          <View key={place} role="listitem" style={[styles.line, place > 0 && styles.divided]}>
            <Text style={styles.name}>{upperFirst(line.name)}</Text>
            <Text
              variant={line.qty === null ? 'body' : 'label'}
              color={line.qty === null ? 'muted' : 'ink'}
            >
              {formatAmount(scaleAmount(line, servings, recipe.baseServings), measures)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="small">
        {allergens.length > 0
          ? `Allergens: ${listOf(allergens)}.`
          : 'Allergens: none of the 14 that labels must declare.'}
        <Text variant="small" color="muted">
          {' Brands differ, so check the packets.'}
        </Text>
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: {
    ...outlined,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: corners.card,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: 10,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.faint },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
