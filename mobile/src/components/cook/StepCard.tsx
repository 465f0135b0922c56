import { formatAmount } from '@meal-prep/core/amounts/format';
import { scaleAmount } from '@meal-prep/core/amounts/scale';
import type { Step } from '@meal-prep/core/catalog/schema';
import type { Dish } from '@meal-prep/core/cooking/session';
import { lengthOf, toolsOf } from '@meal-prep/core/cooking/words';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useSetting } from '@/hooks/useSetting';
import { colors, corners, outlined, raised, space } from '@/theme';

/** An instruction of up to this many characters has room to be larger. */
const SHORT_TEXT = 90;

interface Props {
  dish: Dish;
  step: Step;
  color: string;
  /** What runs while this step is done, if anything. */
  meanwhile: string;
}

export const StepCard = memo(function StepCard({
  dish: { recipe, servings },
  step,
  color,
  meanwhile,
}: Props): ReactElement {
  const measures = useSetting('measures');
  const nameOf = (id: string): string =>
    recipe.ingredients.find(({ ingredientId }) => ingredientId === id)?.name ?? id;
  return (
    <View style={styles.card}>
      <View style={[styles.tag, { backgroundColor: color }]}>
        <Text role="heading" aria-level={2} variant="heading" color="surface">
          {recipe.title}
        </Text>
      </View>
      <View style={styles.top}>
        <Picture
          path={step.photoUrl ?? recipe.photoUrl}
          color={recipe.color}
          alt={`A picture of this step of ${recipe.title}`}
          style={styles.picture}
        />
        <View style={styles.facts}>
          <Text variant="title">{lengthOf(step.minutes)}</Text>
          <Text variant="large">{toolsOf(step).join(', ')}</Text>
        </View>
      </View>
      <View style={styles.body}>
        {meanwhile !== '' && (
          <Wrap>
            <Badge filled icon="layers" text="parallel" />
            <Text variant="small" color="muted" style={styles.meanwhile}>
              {meanwhile}
            </Text>
          </Wrap>
        )}
        <Text variant="lead" style={step.text.length <= SHORT_TEXT && styles.shortText}>
          {step.text}
        </Text>
        {step.amounts.length > 0 && (
          <View role="list" aria-label="Amounts">
            {step.amounts.map((amount, index) => (
              <View role="listitem" key={index} style={styles.amount}>
                <Text variant="large" style={styles.name}>
                  {nameOf(amount.ingredientId)}
                </Text>
                <Text variant="title">
                  {formatAmount(scaleAmount(amount, servings, recipe.baseServings), measures)}
                </Text>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { ...outlined, ...raised, overflow: 'hidden', borderRadius: corners.card },
  tag: { paddingHorizontal: space.md, paddingVertical: space.sm },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.faint,
  },
  picture: { width: '44%', maxWidth: 240, aspectRatio: 4 / 3 },
  facts: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  body: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: 12 },
  shortText: { fontSize: 32, lineHeight: 38 },
  meanwhile: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.faint,
  },
  name: { flexShrink: 1 },
});
