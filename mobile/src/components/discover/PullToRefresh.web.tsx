import { useRef, useState, type ReactElement, type TouchEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { usePulledRefresh } from '@/hooks/useCatalog';
import { colors, corners, outlined, raised, space } from '@/theme';

const HINT_DISTANCE = 30;
const PULL_DISTANCE = 100;

const FILL = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 } as const;

/** react-native-web's RefreshControl draws nothing and never fires. */
export function PullToRefresh({ style, children }: ViewProps): ReactElement {
  const { refreshing, onRefresh } = usePulledRefresh();
  const start = useRef<{ x: number; y: number }>(undefined);
  const [pull, setPull] = useState<'none' | 'begun' | 'enough'>('none');

  function begin({ currentTarget, touches }: TouchEvent): void {
    const atTop = currentTarget.firstElementChild?.scrollTop === 0;
    start.current = atTop ? { x: touches[0].clientX, y: touches[0].clientY } : undefined;
  }

  function follow({ touches }: TouchEvent): void {
    if (!start.current) return;
    const down = touches[0].clientY - start.current.y;
    const sideways = Math.abs(touches[0].clientX - start.current.x);
    if (down < HINT_DISTANCE || sideways > down) setPull('none');
    else setPull(down < PULL_DISTANCE ? 'begun' : 'enough');
  }

  function release(): void {
    if (pull === 'enough') onRefresh();
    setPull('none');
  }

  return (
    <View style={[styles.fill, style]}>
      <div
        style={FILL}
        onTouchStart={begin}
        onTouchMove={follow}
        onTouchEnd={release}
        onTouchCancel={() => setPull('none')}
      >
        {children}
      </div>
      {(refreshing || pull !== 'none') && (
        <View style={styles.disc}>
          {refreshing ? (
            <ActivityIndicator aria-label="Refreshing" color={colors.ink} />
          ) : (
            <Icon name={pull === 'enough' ? 'refresh-cw' : 'arrow-down'} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  disc: {
    ...outlined,
    ...raised,
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    padding: space.sm,
    borderRadius: corners.pill,
  },
});
