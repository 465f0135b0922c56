import times from 'lodash/times';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { corners, space, TOUCH_SIZE } from '@/theme';
import { CARD_GAP } from './cardStyles';

function Waiting({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading recipes" style={styles.page}>
      {children}
    </View>
  );
}

function Row({ count, style }: { count: number; style: object }): ReactElement {
  return (
    <View style={styles.row}>
      {times(count, (place) => (
        <Skeleton key={place} style={style} />
      ))}
    </View>
  );
}

export function HomeSkeleton(): ReactElement {
  return (
    <Waiting>
      <Row count={4} style={styles.chip} />
      <Skeleton style={styles.heading} />
      <Row count={2} style={styles.feature} />
      <Skeleton style={styles.heading} />
      <Row count={5} style={styles.card} />
    </Waiting>
  );
}

export function GridSkeleton(): ReactElement {
  return (
    <Waiting>
      <Row count={4} style={styles.chip} />
      {times(4, (place) => (
        <Row key={place} count={2} style={styles.cell} />
      ))}
    </Waiting>
  );
}

export function RecipeSkeleton(): ReactElement {
  return (
    <Waiting>
      <Skeleton style={styles.heading} />
      <Skeleton style={styles.picture} />
      <Row count={3} style={styles.chip} />
      <Skeleton style={styles.picture} />
    </Waiting>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    gap: CARD_GAP,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
  },
  row: { flexDirection: 'row', gap: CARD_GAP },
  chip: { width: 108, height: TOUCH_SIZE, borderRadius: corners.pill },
  heading: { width: 150, height: 22, borderRadius: corners.sm },
  feature: { width: 312, height: 244 },
  card: { width: 160, height: 196 },
  cell: { flex: 1, height: 204 },
  picture: { height: 280 },
});
