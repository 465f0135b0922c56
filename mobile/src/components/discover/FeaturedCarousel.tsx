import type { Feature } from '@meal-prep/core/catalog/schema';
import { countOf } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useCardLayout } from '@/hooks/useCardLayout';
import type { WithRecipes } from '@/hooks/useCollections';
import { colors, corners, space } from '@/theme';
import { NEEDS_SCROLLBAR, RowHeading, rowStyles } from './CardRow';
import { CARD_GAP } from './cardStyles';
import { MosaicCard } from './MosaicCard';

/** Leaves room for the next card to peek in. */
const WIDTH_SHARE = 0.8;
const MAX_WIDTH = 420;
const DOT_SIZE = 6;

/** `position` runs from 0 at the first card to the last card's place. */
function Dot({ place, position }: { place: number; position: SharedValue<number> }): ReactElement {
  const look = useAnimatedStyle(() => {
    const distance = Math.min(1, Math.abs(position.value - place));
    return {
      width: interpolate(distance, [0, 1], [DOT_SIZE * 3, DOT_SIZE]),
      opacity: interpolate(distance, [0, 1], [1, 0.25]),
    };
  });
  return <Animated.View style={[styles.dot, look]} />;
}

export function FeaturedCarousel({ features }: { features: WithRecipes<Feature>[] }): ReactElement {
  const width = Math.min(MAX_WIDTH, Math.round(useCardLayout().screenWidth * WIDTH_SHARE));
  const position = useSharedValue(0);
  const lastPlace = features.length - 1;
  const onScroll = useAnimatedScrollHandler(({ contentOffset, contentSize, layoutMeasurement }) => {
    const range = Math.max(1, contentSize.width - layoutMeasurement.width);
    position.set((contentOffset.x / range) * lastPlace);
  });
  return (
    <View role="region" aria-label="Featured">
      <View style={styles.heading}>
        <View style={styles.title}>
          <RowHeading title="Featured" />
        </View>
        <View aria-hidden style={styles.dots}>
          {features.map(({ id }, place) => (
            <Dot key={id} place={place} position={position} />
          ))}
        </View>
      </View>
      <Animated.ScrollView
        horizontal
        onScroll={onScroll}
        scrollEventThrottle={16}
        snapToInterval={width + CARD_GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={NEEDS_SCROLLBAR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={rowStyles.cards}
      >
        {features.map(({ id, title, recipes, oneSession }) => (
          <View key={id} style={{ width }}>
            <MosaicCard
              large
              title={title}
              detail={`${countOf(recipes.length, 'dish', 'dishes')}${oneSession ? ', one cooking session' : ''}`}
              recipes={recipes}
              href={`/collection/${id}`}
            />
          </View>
        ))}
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  title: { flex: 1 },
  dots: { flexDirection: 'row', gap: space.xs },
  dot: { height: DOT_SIZE, borderRadius: corners.pill, backgroundColor: colors.ink },
});
