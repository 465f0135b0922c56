import { minutesWithWashing } from '@meal-prep/core/cooking/preview';
import { MINUTE_MS, type Menu } from '@meal-prep/core/cooking/session';
import { countOf, lengthOf, timeOfDay } from '@meal-prep/core/cooking/words';
import type { Totals } from '@meal-prep/core/planner/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { useNow } from '@/hooks/useNow';
import { usePremium } from '@/hooks/usePremium';
import type { Planned } from '@/stores/plans';
import { showPremiumPrompt } from '@/stores/premium';
import { corners, outlined, raised, space } from '@/theme';
import { Timeline } from './Timeline';

function Figure({
  name,
  totals,
  muted,
}: {
  name: string;
  totals: Totals;
  muted?: boolean;
}): ReactElement {
  const color = muted ? 'muted' : 'ink';
  const [time, washes] = [lengthOf(totals.minutes), countOf(totals.washes, 'wash', 'washes')];
  return (
    <View accessible role="group" aria-label={`${name}: ${time}, ${washes}`} style={styles.figure}>
      <Text variant="small" color="muted">
        {name}
      </Text>
      <Text variant="hero" color={color}>
        {time}
      </Text>
      <Text color={color}>{washes}</Text>
    </View>
  );
}

interface Props {
  planned: Planned;
  /** What this user would cook from. */
  menu: Menu;
}

export function PlanCard({ planned, menu }: Props): ReactElement {
  const premium = usePremium();
  const now = useNow(MINUTE_MS);
  const { merged, separate, portions, done } = planned;
  const several = portions.length > 1;
  const minutes = minutesWithWashing(menu);
  const washing = minutes > menu.plan.minutes ? ', washing as you go' : '';
  const manner = several && menu.plan.inTurn ? ', one dish after another' : washing;
  return (
    <View aria-busy={!done} style={styles.card}>
      <Wrap>
        <Figure name={several ? 'Merged' : 'Cooking time'} totals={merged} />
        {several && <Figure name="Separate" totals={separate} muted />}
      </Wrap>
      <Timeline planned={planned} />
      <View style={styles.finish}>
        <Icon name="clock" size={18} />
        <Text
          style={styles.finishText}
        >{`Start now and be done by ${timeOfDay(now + minutes * MINUTE_MS)}${manner}.`}</Text>
      </View>
      {several && !premium && !merged.inTurn && (
        <Button
          variant="secondary"
          icon="git-merge"
          title="Cook them merged with Premium"
          onPress={() => showPremiumPrompt('merged-sequence')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, ...raised, gap: 12, padding: space.md, borderRadius: corners.card },
  figure: { flexGrow: 1, minWidth: '45%' },
  finish: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  finishText: { flex: 1 },
});
