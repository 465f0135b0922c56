import { StyleSheet } from 'react-native';
import { colors, corners, outlined, raised, space } from '@/theme';

export const PICTURE_RATIO = 4 / 3;
export const CARD_GAP = 12;

/** A picture in an ink outline, over a caption strip. */
export const cardStyles = StyleSheet.create({
  card: { ...outlined, ...raised, flexGrow: 1, borderRadius: corners.card },
  picture: {
    aspectRatio: PICTURE_RATIO,
    overflow: 'hidden',
    borderTopLeftRadius: corners.card - 1,
    borderTopRightRadius: corners.card - 1,
  },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.ink,
  },
});
