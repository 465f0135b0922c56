import { hasRawHands } from '@meal-prep/core/cooking/advice';
import type { CookSession } from '@meal-prep/core/cooking/session';
import { isAlarm, timersShowing } from '@meal-prep/core/cooking/timers';
import partition from 'lodash/partition';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/theme';
import { Alarm } from './Alarm';
import { dishColor } from './dishColor';
import { TimerActions } from './TimerActions';
import { readingOf, TimerChip } from './TimerChip';

const MOST_OF_SCREEN = 0.45;

interface Props {
  session: CookSession;
  now: number;
}

/** Every timer: those that have rung, with what to do, then those that are running. */
export function TimerPanel({ session, now }: Props): ReactElement | null {
  const { height, fontScale } = useWindowDimensions();
  const [openId, setOpenId] = useState<string>();
  const [ringing, running] = partition(timersShowing(session, now), (timer) => isAlarm(timer, now));
  const open = running.find(({ id }) => id === openId);
  if (openId && !open) setOpenId(undefined);
  if (ringing.length + running.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label="Timers"
      style={[styles.panel, { maxHeight: height * MOST_OF_SCREEN }]}
      contentContainerStyle={styles.content}
    >
      {running.length > 0 && (
        <Wrap style={styles.chips}>
          {running.map((timer) => (
            <TimerChip
              key={timer.id}
              timer={timer}
              now={now}
              color={dishColor(session.dishes, timer.recipeId)}
              narrow={running.length > 2 && fontScale < 1.5}
              onPress={() => setOpenId(timer.id)}
            />
          ))}
        </Wrap>
      )}
      {ringing.map((timer) => (
        <Alarm key={timer.id} timer={timer} now={now} rawHands={hasRawHands(session)} />
      ))}
      {open && (
        <Sheet title={open.title} onClose={() => setOpenId(undefined)}>
          <Text variant="hero">{readingOf(open, now)}</Text>
          <Text variant="large">{open.task}</Text>
          <TimerActions timer={open} now={now} />
        </Sheet>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 6, paddingHorizontal: space.md, paddingBottom: space.sm },
  chips: { alignItems: 'stretch', gap: 6 },
});
