import type { CookSession } from '@meal-prep/core/cooking/session';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space } from '@/theme';
import { dishColor } from './dishColor';

/** One mark a step, in its dish's colour. The header says the same in words. */
export const Progress = memo(function Progress({
  session,
}: {
  session: CookSession;
}): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {session.plan.map(({ recipeId }, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: dishColor(session.dishes, recipeId) },
            index > session.currentIndex && styles.ahead,
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: 6,
    overflow: 'hidden',
    marginHorizontal: space.md,
    marginBottom: space.sm,
    borderRadius: corners.pill,
  },
  mark: { flex: 1 },
  ahead: { opacity: 0.22 },
});
