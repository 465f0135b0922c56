import type { CookSession } from '@meal-prep/core/cooking/session';
import { takenCount } from '@meal-prep/core/cooking/steps';
import { isAlarm, timersShowing, type Timer } from '@meal-prep/core/cooking/timers';
import { countdown, countOf, timeOfDay } from '@meal-prep/core/cooking/words';
import { usePathname } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSession, useSessionClock } from '@/hooks/useSession';
import { confirmAllChilled } from '@/stores/cooking';
import { resumeCooking } from '@/stores/startCooking';
import { colors, corners, MAX_CONTENT_WIDTH, outlined, space } from '@/theme';
import { Alarm } from './Alarm';

/** These show the timers themselves. */
const COOKING_PATHS = ['/cook', '/finish'];

function summaryOf(
  session: CookSession,
  timers: Timer[],
  now: number
): [title: string, detail: string] {
  const running = timers.filter(({ endsAt }) => endsAt > now);
  const [first] = running;
  const others = running.length > 1 ? ` (+${running.length - 1})` : '';
  if (first && session.state === 'finished')
    return [`Chill by ${timeOfDay(first.endsAt)}${others}`, first.title];
  if (first) return [`${countdown(first.endsAt - now)} left${others}`, first.title];
  const left = session.plan.length - takenCount(session);
  return ['Cooking is paused', left > 0 ? `${countOf(left, 'step')} to go` : 'Ready to finish'];
}

function SessionBar({ session }: { session: CookSession }): ReactElement | null {
  const now = useSessionClock();
  const timers = timersShowing(session, now);
  const finished = session.state === 'finished';
  if (finished && timers.length === 0) return null;
  const [title, detail] = summaryOf(session, timers, now);
  const ringing = timers.find((timer) => isAlarm(timer, now));
  return (
    <View role="region" aria-label="Cooking session" style={styles.column}>
      <View style={styles.bar}>
        <Icon name={finished ? 'fridge' : 'pot'} size={24} />
        <View style={styles.fill}>
          <Text variant="label">{title}</Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        {finished ? (
          <Button size="small" title="All put away" onPress={confirmAllChilled} />
        ) : (
          <Button size="small" title="Resume" onPress={resumeCooking} />
        )}
      </View>
      {ringing && <Alarm timer={ringing} now={now} rawHands={false} />}
    </View>
  );
}

/** Keeps the session and its timers in sight above every other screen. */
export function SessionFrame({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const onCookingScreen = COOKING_PATHS.includes(usePathname());
  const insets = useSafeAreaInsets();
  // The frame clears the status bar while there is a session, so the screens must not do so again.
  const framed = session !== null && !onCookingScreen;
  const innerInsets = useMemo(() => (framed ? { ...insets, top: 0 } : insets), [framed, insets]);
  return (
    <View style={[styles.frame, framed && { paddingTop: insets.top }]}>
      {framed && <SessionBar session={session} />}
      <SafeAreaInsetsContext value={innerInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.ground },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  bar: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.xs,
    paddingLeft: 12,
    borderRadius: corners.card,
  },
  fill: { flex: 1 },
});
