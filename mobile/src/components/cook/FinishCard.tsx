import {
  chillBy,
  coolingAdvice,
  packingAdvice,
  SPOILED_ADVICE,
} from '@meal-prep/core/cooking/chilling';
import { asCooked } from '@meal-prep/core/cooking/finish';
import type { CookSession, Dish } from '@meal-prep/core/cooking/session';
import { chillTimerOf, ringingText } from '@meal-prep/core/cooking/timers';
import { countOf, timeOfDay } from '@meal-prep/core/cooking/words';
import { cookedDishFields } from '@meal-prep/core/storage/dishes';
import { formatLastDay } from '@meal-prep/core/storage/expiry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Picture } from '@/components/ui/Picture';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { changeDish } from '@/stores/cooking';
import { corners, outlined, space } from '@/theme';
import { TimerActions } from './TimerActions';

interface Props {
  session: CookSession;
  dish: Dish;
  now: number;
}

function Keeping({ session, dish }: Omit<Props, 'now'>): ReactElement {
  const { recipe, method, status } = dish;
  const deadline = chillBy(session, dish);
  const choice = (option: Dish['method']) => ({
    role: 'radio' as const,
    selected: method === option,
    onPress: () => changeDish(recipe.id, { method: option }),
  });
  return (
    <>
      <Wrap role="radiogroup" aria-label={`Where to keep ${recipe.title}`}>
        <Chip title="Fridge" icon="fridge" {...choice('fridge')} />
        <Chip
          title="Freezer"
          icon="snowflake"
          disabled={recipe.freezerDays === null}
          {...choice('freezer')}
        />
        {recipe.freezerDays === null && (
          <Text variant="small" color="muted">
            Does not freeze
          </Text>
        )}
      </Wrap>
      <Text variant="label">{`Use by ${formatLastDay(cookedDishFields(asCooked(session, dish)))}`}</Text>
      <Text>
        {status === 'out' ? `${coolingAdvice(recipe)} ${packingAdvice(dish)}` : packingAdvice(dish)}
      </Text>
      {deadline !== null && (
        <Banner
          icon="clock"
          color="soon"
          text={`In the ${method} by ${timeOfDay(deadline)}`}
          action={{
            title: 'It is put away',
            onPress: () => changeDish(recipe.id, { status: 'chilled' }),
          }}
        />
      )}
    </>
  );
}

function Fate({ session, dish, now }: Props): ReactElement {
  const { recipe, status } = dish;
  if (status === 'spoiled') {
    const action = {
      title: 'Change answer',
      onPress: () => changeDish(recipe.id, { status: 'out' }),
    };
    return <Banner icon="trash-2" color="expired" text={SPOILED_ADVICE} action={action} />;
  }
  const timer = chillTimerOf(session, dish);
  if (!timer || now < timer.endsAt) return <Keeping session={session} dish={dish} />;
  return (
    <>
      <Text variant="large" color="expired">
        {ringingText(timer, now)}
      </Text>
      <TimerActions timer={timer} now={now} />
    </>
  );
}

export function FinishCard({ session, dish, now }: Props): ReactElement {
  const { recipe, servings } = dish;
  return (
    <View role="group" aria-label={recipe.title} style={styles.card}>
      <View style={styles.header}>
        <Picture path={recipe.photoUrl} color={recipe.color} alt="" style={styles.picture} />
        <View style={styles.fill}>
          <Text role="heading" aria-level={2} variant="heading">
            {recipe.title}
          </Text>
          <Text color="muted">{countOf(servings, 'serving')}</Text>
        </View>
      </View>
      <Fate session={session} dish={dish} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...outlined, gap: space.sm, padding: 12, borderRadius: corners.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: { ...outlined, width: 80, height: 64, borderRadius: corners.md },
  fill: { flex: 1 },
});
