import { forecast } from '@meal-prep/core/cooking/forecast';
import { pause, resume } from '@meal-prep/core/cooking/moves';
import type { CookSession } from '@meal-prep/core/cooking/session';
import { pauseText } from '@meal-prep/core/cooking/waiting';
import { timeOfDay } from '@meal-prep/core/cooking/words';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Controls } from '@/components/cook/Controls';
import { NoSession } from '@/components/cook/NoSession';
import { Overview } from '@/components/cook/Overview';
import { PageTurn } from '@/components/cook/PageTurn';
import { Progress } from '@/components/cook/Progress';
import { StepPage } from '@/components/cook/StepPage';
import { TimerPanel } from '@/components/cook/TimerPanel';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useSession, useSessionClock } from '@/hooks/useSession';
import { changeSession } from '@/stores/session';

function CookMode({ session }: { session: CookSession }): ReactElement {
  useScreenAwake();
  useEffect(() => () => changeSession(pause), []);
  const [overview, setOverview] = useState(false);
  const now = useSessionClock();
  const outlook = forecast(session, now);
  const { currentIndex, plan } = session;
  const paused = session.state === 'paused';
  const title = (
    <View>
      <Text role="heading" aria-live="polite" variant="heading">
        {currentIndex < plan.length
          ? `Step ${currentIndex + 1} of ${plan.length}`
          : 'No steps left'}
      </Text>
      <Text variant="small" color="muted">{`Done by ${timeOfDay(outlook.finishAt)}`}</Text>
    </View>
  );
  return (
    <Screen
      title={title}
      pushed
      backLabel="Leave Cook Mode"
      actions={<IconButton icon="list" label="All steps" onPress={() => setOverview(true)} />}
      footer={
        paused ? (
          <Button size="large" icon="play" title="Resume" onPress={() => changeSession(resume)} />
        ) : (
          <Controls session={session} outlook={outlook} />
        )
      }
    >
      <Progress session={session} />
      <TimerPanel session={session} now={now} />
      {paused ? (
        <EmptyState icon="pause-circle" title="Paused" detail={pauseText(session, outlook)} />
      ) : (
        <PageTurn page={currentIndex}>
          <StepPage session={session} outlook={outlook} />
        </PageTurn>
      )}
      {overview && (
        <Overview session={session} outlook={outlook} onClose={() => setOverview(false)} />
      )}
    </Screen>
  );
}

export function CookModeScreen(): ReactElement {
  const session = useSession();
  if (!session || session.state === 'finished') return <NoSession finished={session} />;
  return <CookMode session={session} />;
}
