import { isBought, type Line } from '@meal-prep/core/shopping/lines';
import { lineName, wordLine } from '@meal-prep/core/shopping/wording';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncFlag } from '@/components/account/SyncFlag';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSetting } from '@/hooks/useSetting';
import { useLine } from '@/hooks/useShoppingList';
import { deleteLine } from '@/stores/shopping';
import { colors, space, TOUCH_SIZE } from '@/theme';
import { LineDetails } from './LineDetails';
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  rowKey: string;
  lineId: string;
  /** The recipe that the row is listed under, in the view by recipe. */
  recipeId?: string;
  open: boolean;
  onOpen: (rowKey: string | null) => void;
  onToggle: (lineId: string) => void;
  onEdit: (lineId: string) => void;
}

function sourcesOf(line: Line, recipeId?: string): string {
  if (line.manual) return '';
  const titles = line.shares
    .filter((share) => share.recipeId !== recipeId)
    .map((share) => share.title);
  return `${recipeId && titles.length > 0 ? 'Also for ' : ''}${titles.join(' · ')}`;
}

export const LineRow = memo(function LineRow({
  rowKey,
  lineId,
  recipeId,
  open,
  onOpen,
  onToggle,
  onEdit,
}: Props): ReactElement | null {
  const line = useLine(lineId);
  const measures = useSetting('measures');
  const remove = useCallback(() => deleteLine(lineId), [lineId]);
  if (!line) return null;

  const name = lineName(line);
  const { amount, more, hint } = wordLine(line, measures, recipeId);
  const sources = sourcesOf(line, recipeId);
  const struck = isBought(line) && styles.struck;
  return (
    <View style={styles.line}>
      <SwipeToDelete onDelete={remove}>
        {(swiping) => (
          <View style={styles.row}>
            <Touchable
              aria-label={`Details of ${name}`}
              aria-expanded={open}
              onPress={() => swiping || onOpen(open ? null : rowKey)}
              style={styles.opener}
            >
              <Icon name={open ? 'chevron-down' : 'chevron-right'} size={18} color="muted" />
            </Touchable>
            <Touchable
              role="checkbox"
              aria-label={[name, amount, more, hint].filter(Boolean).join(', ')}
              aria-checked={line.checked}
              onPress={() => swiping || onToggle(lineId)}
              style={styles.check}
            >
              <View style={styles.words}>
                <View style={styles.pair}>
                  <Text
                    variant="large"
                    color={struck ? 'muted' : 'ink'}
                    style={[styles.name, struck]}
                  >
                    {name}
                  </Text>
                  <Text color="muted" style={[styles.amount, struck]}>
                    {amount}
                  </Text>
                </View>
                {Boolean(sources || more || hint) && (
                  <View style={styles.pair}>
                    <Text variant="tiny" color="muted" numberOfLines={1} style={styles.sources}>
                      {sources}
                    </Text>
                    <Text
                      variant={more ? 'label' : 'tiny'}
                      color={more ? 'soon' : 'muted'}
                      style={[styles.amount, styles.note]}
                    >
                      {more || hint}
                    </Text>
                  </View>
                )}
              </View>
              <View style={[styles.box, struck && styles.ticked, more !== '' && styles.short]}>
                {line.checked && <Icon name="check" size={18} color={more ? 'soon' : 'surface'} />}
              </View>
            </Touchable>
          </View>
        )}
      </SwipeToDelete>
      <SyncFlag collection="shopping-items" id={lineId} />
      {open && <LineDetails line={line} onEdit={() => onEdit(lineId)} onDelete={remove} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.faint },
  row: { flexDirection: 'row' },
  opener: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  check: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 60,
    paddingVertical: 6,
    paddingRight: space.md,
  },
  words: { flex: 1 },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  name: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  amount: { flexShrink: 1, maxWidth: '100%' },
  sources: { flexGrow: 1, flexShrink: 1, flexBasis: 0, lineHeight: 18 },
  // One height for both kinds of note, so that checking the rest of a line moves no row.
  note: { lineHeight: 18 },
  struck: { textDecorationLine: 'line-through' },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.ink,
    borderRadius: 6,
  },
  ticked: { backgroundColor: colors.ink },
  short: { borderColor: colors.soon },
});
