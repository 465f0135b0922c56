import moment from 'moment';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Group, GroupRow } from '@/components/ui/Group';
import { usePremium } from '@/hooks/usePremium';
import {
  askBilling,
  entitlement,
  restorePurchases,
  subscribe,
  usePremiumState,
} from '@/stores/premium';
import { NO_PAYMENT } from './PremiumPrompt';

export function PremiumGroup(): ReactElement {
  const premium = usePremium();
  const until = entitlement.useStore(({ value }) => value.premiumUntil);
  const error = usePremiumState((state) => state.error);
  const term =
    until &&
    `${moment(until).isAfter() ? 'Until' : 'Premium ended on'} ${moment(until).format('D MMMM YYYY')}`;
  return (
    <Group title="Membership">
      <GroupRow
        icon="star"
        title={premium ? 'Premium' : 'Free plan'}
        detail={term ?? 'Premium adds more recipes at once, the merged sequence and Rearrange.'}
      />
      {error && <GroupRow icon="alert-circle" color="expired" title={error} />}
      {!premium && (
        <GroupRow icon="unlock" title="Subscribe" detail={NO_PAYMENT} onPress={subscribe} />
      )}
      <GroupRow icon="rotate-ccw" title="Restore purchases" onPress={restorePurchases} />
      {__DEV__ && (
        <GroupRow icon="tool" title="Debug: premium">
          <Switch
            aria-label="Debug: premium"
            value={premium}
            onValueChange={(on) => void askBilling(on ? 'subscribe' : 'end')}
          />
        </GroupRow>
      )}
    </Group>
  );
}
