import { formatAmount } from '@meal-prep/core/amounts/format';
import { scaleAmount } from '@meal-prep/core/amounts/scale';
import type { Amount } from '@meal-prep/core/catalog/schema';
import type { Portion } from '@meal-prep/core/cooking/session';
import { lengthOf, toolsOf } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberedStep } from '@/components/ui/NumberedStep';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { useSetting } from '@/hooks/useSetting';
import { corners, outlined, space } from '@/theme';
import { Section } from './Section';

export function Steps({ recipe, servings }: Portion): ReactElement {
  const measures = useSetting('measures');
  const watts = useSetting('microwaveWatts');

  function describe(amount: Amount): string {
    const name = recipe.ingredients.find((line) => line.ingredientId === amount.ingredientId)?.name;
    const quantity = formatAmount(scaleAmount(amount, servings, recipe.baseServings), measures);
    return amount.qty === null ? `${name} ${quantity}` : `${quantity} ${name}`;
  }

  return (
    <Section title="Steps">
      {recipe.steps.map((step, place) => (
        <NumberedStep key={step.order} number={place + 1}>
          <Text variant="label">
            {[
              lengthOf(step.minutes) + (step.kind === 'microwave' ? ` at ${watts} W` : ''),
              ...toolsOf(step),
            ].join(' · ')}
          </Text>
          <Text>{step.text}</Text>
          {step.amounts.length > 0 && (
            <Text variant="small" color="muted">
              {step.amounts.map(describe).join(', ')}
            </Text>
          )}
          {step.photoUrl !== null && (
            <Picture path={step.photoUrl} alt={`Step ${place + 1}`} style={styles.picture} />
          )}
        </NumberedStep>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  picture: {
    borderWidth: outlined.borderWidth,
    borderColor: outlined.borderColor,
    width: '100%',
    maxWidth: 240,
    aspectRatio: 4 / 3,
    marginBottom: space.sm,
    borderRadius: corners.md,
  },
});
