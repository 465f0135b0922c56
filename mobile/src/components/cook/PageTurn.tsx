import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { space } from '@/theme';

const [FORWARDS, BACKWARDS] = [FadeInRight.duration(200), FadeInLeft.duration(200)];

/** Each page slides in from the side that it lies on, scrolled to its top. */
export function PageTurn({ page, children }: { page: number; children: ReactNode }): ReactElement {
  const [last, setLast] = useState({ page, forwards: true });
  if (page !== last.page) setLast({ page, forwards: page > last.page });
  return (
    <ScrollView key={page} tabIndex={0}>
      <Animated.View entering={last.forwards ? FORWARDS : BACKWARDS} style={styles.page}>
        {children}
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: 10, paddingHorizontal: space.md, paddingBottom: space.sm },
});
