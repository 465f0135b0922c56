import { goTo } from '@meal-prep/core/cooking/moves';
import { dishOf, doneAt, keptDishes } from '@meal-prep/core/cooking/steps';
import { lengthOf, timeOfDay } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Group, GroupRow } from '@/components/ui/Group';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { askToDrop } from '@/stores/cooking';
import { changeSession } from '@/stores/session';
import { discardSession } from '@/stores/startCooking';
import { colors, space } from '@/theme';
import { ColorDot } from './ColorDot';
import { dishColor } from './dishColor';
import type { SessionProps } from './StepPage';

function StepRow({ session, outlook, index }: SessionProps & { index: number }): ReactElement {
  const step = outlook.steps[index];
  const color = dishColor(session.dishes, step.recipeId);
  const facts = [dishOf(session, step.recipeId).recipe.title, lengthOf(step.minutes)];
  if (session.plan[index].parallel) facts.push('parallel');
  return (
    <View style={[styles.row, { borderColor: color }]}>
      <View style={styles.time}>
        <Text variant="label">
          {index === outlook.nextIndex ? 'Now' : timeOfDay(outlook.spans[index].startsAt)}
        </Text>
        {index < outlook.nextIndex && <Icon name="check" color="ok" />}
      </View>
      <View style={styles.fill}>
        <Text variant="small" style={{ color }}>
          {facts.join(' · ')}
        </Text>
        <Text>{step.text}</Text>
      </View>
    </View>
  );
}

export function Overview({
  onClose,
  ...props
}: SessionProps & { onClose: () => void }): ReactElement {
  const { session, outlook } = props;
  const indexes = session.plan.map((_, index) => index);
  const closeThen = (act: () => unknown) => (): void => {
    onClose();
    act();
  };
  return (
    <Sheet title="All steps" onClose={onClose}>
      {outlook.nextIndex < indexes.length && (
        <Group title="To come">
          {indexes.slice(outlook.nextIndex).map((index) => (
            <StepRow key={index} {...props} index={index} />
          ))}
        </Group>
      )}
      {outlook.nextIndex > 0 && (
        <Group title="So far">
          {indexes.slice(0, outlook.nextIndex).map((index) => (
            <Touchable
              key={index}
              onPress={closeThen(() => changeSession((current) => goTo(current, index)))}
            >
              <StepRow {...props} index={index} />
            </Touchable>
          ))}
        </Group>
      )}
      <Group title="Dishes">
        {keptDishes(session).map((dish) => {
          const { id, title } = dish.recipe;
          const done = (doneAt(session, id) ?? Infinity) <= outlook.now;
          return (
            <GroupRow key={id} title={title} detail={done ? 'Done' : undefined}>
              <ColorDot color={dishColor(session.dishes, id)} />
              <Button
                variant="danger"
                size="small"
                title="Drop"
                label={`Drop ${title}`}
                onPress={closeThen(() => askToDrop(dish))}
              />
            </GroupRow>
          );
        })}
      </Group>
      <Button variant="danger" title="Discard session" onPress={closeThen(discardSession)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderLeftWidth: 6,
    backgroundColor: colors.surface,
  },
  time: { minWidth: 44, gap: space.xs },
  fill: { flex: 1 },
});
