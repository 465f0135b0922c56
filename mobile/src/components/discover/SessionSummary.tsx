import type { Portion } from '@meal-prep/core/cooking/session';
import { countOf, lengthOf } from '@meal-prep/core/cooking/words';
import { countShoppingLines } from '@meal-prep/core/shopping/needs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useIngredients } from '@/hooks/useCatalog';
import { usePlan } from '@/hooks/usePlan';
import { usePremium } from '@/hooks/usePremium';
import { colors, corners, space } from '@/theme';

interface FigureProps {
  icon: IconName;
  value: string;
  meaning: string;
  against: string;
}

function Figure({ icon, value, meaning, against }: FigureProps): ReactElement {
  return (
    <View style={styles.figure}>
      <Icon name={icon} />
      <Text variant="heading" centered>
        {value}
      </Text>
      <Text variant="small" centered>
        {meaning}
      </Text>
      <Text variant="tiny" color="muted" centered>
        {against}
      </Text>
    </View>
  );
}

/** What cooking a collection in one session really takes, in the user's own kitchen. */
export function SessionSummary({ portions }: { portions: Portion[] }): ReactElement {
  const planned = usePlan(portions);
  const premium = usePremium();
  const lines = countShoppingLines(
    portions.map(({ recipe }) => recipe),
    useIngredients()
  );
  if (!planned) return <Skeleton style={styles.waiting} />;
  const { merged, separate } = planned;
  return (
    <Card role="group" aria-label="One cooking session" aria-busy={!planned.done}>
      <View style={styles.figures}>
        <Figure
          icon="clock"
          value={lengthOf(merged.minutes)}
          meaning="merged"
          against={`${lengthOf(separate.minutes)} separately`}
        />
        <Figure
          icon="droplet"
          value={countOf(merged.washes, 'wash', 'washes')}
          meaning="in all"
          against={`${separate.washes} separately`}
        />
        <Figure
          icon="shopping-cart"
          value={countOf(lines, 'item')}
          meaning="to buy"
          against="on one list"
        />
      </View>
      {!premium && (
        <Text variant="tiny" color="muted" centered style={styles.premium}>
          The merged sequence comes with Premium.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { height: 140, borderRadius: corners.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, flexBasis: 80, alignItems: 'center' },
  premium: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.faint },
});
