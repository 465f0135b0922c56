import { canFinish, isCooked } from '@meal-prep/core/cooking/finish';
import type { CookSession } from '@meal-prep/core/cooking/session';
import { keptDishes, washingOf } from '@meal-prep/core/cooking/steps';
import { isAlarm, timersShowing } from '@meal-prep/core/cooking/timers';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Alarm } from '@/components/cook/Alarm';
import { FinishCard } from '@/components/cook/FinishCard';
import { NoSession } from '@/components/cook/NoSession';
import { WashUp } from '@/components/cook/WashUp';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSession, useSessionClock } from '@/hooks/useSession';
import { finish } from '@/stores/cooking';

function Finish({ session }: { session: CookSession }): ReactElement {
  const now = useSessionClock();
  if (!isCooked(session, now)) return <Redirect href="/cook" />;
  const ready = canFinish(session, now);
  const footer = (
    <>
      {!ready && (
        <Text variant="small" color="expired" centered>
          First say whether each dish was chilled in time.
        </Text>
      )}
      <Button size="large" title="Finish" disabled={!ready} onPress={finish} />
    </>
  );
  return (
    <Screen title="Cool, pack and store" pushed scrolls footer={footer}>
      {timersShowing(session, now)
        .filter((timer) => timer.step && isAlarm(timer, now))
        .map((timer) => (
          <Alarm key={timer.id} timer={timer} now={now} rawHands={false} />
        ))}
      {keptDishes(session).map((dish) => (
        <FinishCard key={dish.recipe.id} session={session} dish={dish} now={now} />
      ))}
      <WashUp washing={washingOf(session)} />
    </Screen>
  );
}

export function FinishScreen(): ReactElement {
  const session = useSession();
  if (!session || session.state === 'finished') return <NoSession finished={session} />;
  return <Finish session={session} />;
}
