import type { Aisle } from '@meal-prep/core/catalog/vocabulary';
import clamp from 'lodash/clamp';
import { useMemo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { placeAisle } from '@/stores/shopping';
import { colors, corners, raised, space, TOUCH_SIZE } from '@/theme';

export interface Drag {
  from: number;
  to: number;
  height: number;
}

interface Props {
  aisle: Aisle;
  place: number;
  lastPlace: number;
  drag?: Drag;
  onDrag: (drag?: Drag) => void;
}

/** The rows that a drag has passed move one place to make room. */
function roomFor({ from, to, height }: Drag, place: number): number {
  if (from < place && place <= to) return -height;
  return to <= place && place < from ? height : 0;
}

export function AisleRow({ aisle, place, lastPlace, drag, onDrag }: Props): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const [height, setHeight] = useState(TOUCH_SIZE);
  const pan = useMemo(() => {
    const placeAt = (distance: number): number =>
      clamp(place + Math.round(distance / height), 0, lastPlace);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onUpdate(({ translationY }) => {
        shift.setValue(translationY);
        onDrag({ from: place, to: placeAt(translationY), height });
      })
      .onEnd(({ translationY }, lifted) => {
        if (lifted && placeAt(translationY) !== place) placeAisle(aisle, placeAt(translationY));
        shift.setValue(0);
        onDrag();
      });
  }, [aisle, place, lastPlace, height, shift, onDrag]);

  const held = drag?.from === place;
  const translateY = drag && !held ? roomFor(drag, place) : shift;
  return (
    <Animated.View
      role="listitem"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.slot, held && styles.above, { transform: [{ translateY }] }]}
    >
      <View style={[styles.row, held && raised]}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.handle}>
            <Icon name="menu" color="muted" />
          </View>
        </GestureDetector>
        <Text style={styles.name}>{aisle}</Text>
        <IconButton
          icon="arrow-up"
          size={18}
          label={`Move ${aisle} up`}
          disabled={place === 0}
          onPress={() => placeAisle(aisle, place - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={18}
          label={`Move ${aisle} down`}
          disabled={place === lastPlace}
          onPress={() => placeAisle(aisle, place + 1)}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingBottom: space.xs },
  above: { zIndex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.faint,
    backgroundColor: colors.surface,
  },
  handle: {
    width: TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
});
