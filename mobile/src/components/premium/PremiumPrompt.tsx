import { FREE_RECIPE_LIMIT, type Perk } from '@meal-prep/core/premium/gate';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Group, GroupRow } from '@/components/ui/Group';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { showPremiumPrompt, subscribe, usePremiumState } from '@/stores/premium';

export const NO_PAYMENT = 'Premium runs for one month. This version takes no payment.';

const REASONS: Record<Perk, string> = {
  'more-recipes': `The free plan holds ${FREE_RECIPE_LIMIT} recipes in To Cook.`,
  'merged-sequence': 'The free plan cooks one recipe after another.',
  rearrange: 'Rearrange is part of Premium.',
};

const close = (): void => showPremiumPrompt(null);

export function PremiumPrompt(): ReactElement | null {
  const { wanted, error } = usePremiumState();
  if (!wanted) return null;
  return (
    <Sheet title="Go Premium" onClose={close}>
      <Text>{REASONS[wanted]}</Text>
      <Group title="Premium gives you">
        <GroupRow
          icon="list"
          title="A whole week in To Cook"
          detail="As many recipes as you like"
        />
        <GroupRow
          icon="git-merge"
          title="One merged sequence"
          detail="Less time and less washing"
        />
        <GroupRow icon="refresh-cw" title="Rearrange" detail="New meals from stored dishes" />
      </Group>
      {error && <Banner icon="alert-circle" color="expired" text={error} />}
      <Text variant="small" color="muted" centered>
        {NO_PAYMENT}
      </Text>
      <Button title="Subscribe" onPress={subscribe} />
      <Button title="Not now" variant="quiet" onPress={close} />
    </Sheet>
  );
}
