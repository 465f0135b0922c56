import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '@/theme';

/** A recipe card's width in a row, at the usual text size. */
const CARD_WIDTH = 160;
const MIN_COLUMN_WIDTH = 140;
const ROOMY_COLUMN_WIDTH = 230;
const MAX_CARD_GROWTH = 1.6;

interface CardLayout {
  screenWidth: number;
  cardWidth: number;
  columns: number;
}

/** Cards grow with the text, so that large type leaves their captions readable. */
export function useCardLayout(): CardLayout {
  const { width, fontScale } = useWindowDimensions();
  const screenWidth = Math.min(width, MAX_CONTENT_WIDTH);
  const growth = Math.min(Math.max(fontScale, 1), MAX_CARD_GROWTH);
  const fitting = (columnWidth: number): number => Math.floor(screenWidth / (columnWidth * growth));
  return {
    screenWidth,
    cardWidth: CARD_WIDTH * growth,
    columns: fitting(MIN_COLUMN_WIDTH) < 2 ? 1 : Math.max(2, fitting(ROOMY_COLUMN_WIDTH)),
  };
}
