import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { space } from '@/theme';

const slideIn = (translateX: number) => ({
  animationName: { from: { opacity: 0.2, transform: [{ translateX }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out' as const,
});
const [FORWARDS, BACKWARDS] = [slideIn(48), slideIn(-48)];

/** Each page slides in from the side that it lies on, scrolled to its top. */
export function PageTurn({ page, children }: { page: number; children: ReactNode }): ReactElement {
  const still = useReducedMotion();
  const [last, setLast] = useState({ page, forwards: true });
  if (page !== last.page) setLast({ page, forwards: page > last.page });
  return (
    <ScrollView key={page} tabIndex={0}>
      <Animated.View style={[styles.page, !still && (last.forwards ? FORWARDS : BACKWARDS)]}>
        {children}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: 10, paddingHorizontal: space.md, paddingBottom: space.sm },
});
