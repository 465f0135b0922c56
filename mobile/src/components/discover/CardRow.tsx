import { router, type Href } from 'expo-router';
import { Children, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space, TOUCH_SIZE } from '@/theme';
import { CARD_GAP } from './cardStyles';

/** A mouse cannot swipe, so a row with no "See all" keeps its scrollbar in a browser. */
export const NEEDS_SCROLLBAR = Platform.OS === 'web';

interface HeadingProps {
  title: string;
  /** Where "See all" leads. */
  href?: Href;
}

export function RowHeading({ title, href }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </Text>
      {href && (
        <Touchable
          aria-label={`See all: ${title}`}
          onPress={() => router.navigate(href)}
          style={styles.more}
        >
          <Text variant="small">See all</Text>
          <Icon name="chevron-right" size={16} />
        </Touchable>
      )}
    </View>
  );
}

interface Props extends HeadingProps {
  detail?: string;
  cardWidth: number;
  children: ReactNode;
}

/** A titled row of cards that scrolls sideways. */
export function CardRow({ detail, cardWidth, children, ...heading }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  // A list recycles this row for other titles, which must not inherit how far it was scrolled.
  useEffect(() => scroller.current?.scrollTo({ x: 0, animated: false }), [heading.title]);
  return (
    <View>
      <RowHeading {...heading} />
      {detail !== undefined && (
        <Text variant="small" color="muted" style={styles.detail}>
          {detail}
        </Text>
      )}
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={NEEDS_SCROLLBAR && !heading.href}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={rowStyles.cards}
      >
        {Children.map(children, (card) => (
          <View style={{ width: cardWidth }}>{card}</View>
        ))}
      </ScrollView>
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  cards: { gap: CARD_GAP, paddingHorizontal: space.md, paddingBottom: 12 },
});

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingLeft: space.md,
  },
  title: { flex: 1 },
  detail: { paddingHorizontal: space.md, paddingBottom: 12 },
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
  },
});
