import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, space } from '@/theme';

const START_DISTANCE = 16;
const DELETE_DISTANCE = 100;
const SETTLE_MS = 140;

interface Props {
  onDelete: () => void;
  /** A mouse's drag ends in a click, so the content must ignore presses while `swiping`. */
  children: (swiping: boolean) => ReactNode;
}

/** It never rests open, so a row that the list recycles has no state to pass on. */
export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-START_DISTANCE)
        .failOffsetY([-START_DISTANCE, START_DISTANCE])
        .onStart(() => setSwiping(true))
        .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
        .onEnd(({ translationX }, lifted) => {
          if (lifted && translationX < -DELETE_DISTANCE) {
            shift.setValue(0);
            onDelete();
          }
          Animated.timing(shift, { toValue: 0, duration: SETTLE_MS, useNativeDriver: false }).start(
            () => setSwiping(false)
          );
        }),
    [onDelete, shift]
  );
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        {swiping && (
          <View aria-hidden style={styles.behind}>
            <Icon name="trash-2" color="surface" />
            <Text variant="label" color="surface">
              Delete
            </Text>
          </View>
        )}
        <Animated.View style={[styles.front, { transform: [{ translateX: shift }] }]}>
          {children(swiping)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  front: { backgroundColor: colors.surface },
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingRight: space.md,
    backgroundColor: colors.expired,
  },
});
