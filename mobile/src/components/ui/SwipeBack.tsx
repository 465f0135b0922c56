import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, StyleSheet } from 'react-native';
import { holdBrowserSwipe } from './browserSwipe';

const EDGE_WIDTH = 48;
const START_DISTANCE = 12;
const LEAVE_DISTANCE = 90;

interface Props {
  onBack: () => void;
  children: ReactNode;
}

/** A swipe from the left edge. The native stack has its own on iOS only. */
export function SwipeBack({ onBack, children }: Props): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const focused = useIsFocused();
  useEffect(() => (focused ? holdBrowserSwipe(EDGE_WIDTH) : undefined), [focused]);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { moveX, dx, dy }) =>
          Platform.OS !== 'ios' &&
          moveX - dx < EDGE_WIDTH &&
          dx > START_DISTANCE &&
          dx > 2 * Math.abs(dy),
        onPanResponderMove: (_, { dx }) => shift.setValue(Math.max(0, dx)),
        onPanResponderRelease: (_, { dx }) => {
          shift.setValue(0);
          if (dx > LEAVE_DISTANCE) onBack();
        },
        onPanResponderTerminate: () => shift.setValue(0),
      }),
    [onBack, shift]
  );
  return (
    <Animated.View style={[styles.fill, { transform: [{ translateX: shift }] }]} {...panHandlers}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
