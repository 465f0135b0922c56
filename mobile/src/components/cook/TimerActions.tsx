import { addMinute, dismissTimer } from '@meal-prep/core/cooking/moves';
import { isRinging, type Timer } from '@meal-prep/core/cooking/timers';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Wrap';
import { changeDish } from '@/stores/cooking';
import { changeSession } from '@/stores/session';

function choicesFor(timer: Timer, now: number): [title: string, choose: () => void][] {
  const { step, recipeId, endsAt } = timer;
  const chilled = (): void => changeDish(recipeId, { status: 'chilled' });
  if (step)
    return [
      ['+1 min', () => changeSession((session, at) => addMinute(session, step, at))],
      [
        isRinging(timer, now) ? 'Done' : 'Stop timer',
        () => changeSession((session, at) => dismissTimer(session, step, at)),
      ],
    ];
  if (now < endsAt) return [['It is put away', chilled]];
  return [
    ['No', () => changeDish(recipeId, { status: 'spoiled' })],
    ['Yes, in time', chilled],
  ];
}

interface Props {
  timer: Timer;
  now: number;
  style?: StyleProp<ViewStyle>;
}

export function TimerActions({ timer, now, style }: Props): ReactElement {
  return (
    <Wrap style={style}>
      {choicesFor(timer, now).map(([title, choose]) => (
        <Button
          key={title}
          variant="secondary"
          size="small"
          title={title}
          onPress={choose}
          style={styles.choice}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, minWidth: 76, maxWidth: '100%' } });
