import { countOf } from '@meal-prep/core/cooking/words';
import { countFilters, type Order } from '@meal-prep/core/discover/filters';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Browsing } from '@/hooks/useBrowsing';
import { useCatalogStatus } from '@/hooks/useCatalog';
import { space } from '@/theme';
import { ChipRow } from './ChipRow';
import type { Choice } from './ChoiceSheet';
import { DropDown } from './DropDown';
import { FilterSheet } from './FilterSheet';
import { SwitchChips } from './SwitchChips';

const BEST_MATCH: Choice<Order> = { value: 'given', name: 'Best match' };
const ORDERS: Choice<Order>[] = [
  { value: 'newest', name: 'Newest' },
  { value: 'quickest', name: 'Quickest' },
  { value: 'longest-keeping', name: 'Longest keeping' },
];

/** The filters, how many recipes pass them, and their order. */
export function FilterBar({ browsing }: { browsing: Browsing }): ReactElement {
  const { filters, setFilters, results, found, searched } = browsing;
  const { complete } = useCatalogStatus();
  const [sheetOpen, setSheetOpen] = useState(false);
  const active = countFilters(filters);
  const understoodAs = found?.correctedQuery ? ` for “${found.correctedQuery}”` : '';
  return (
    <View>
      <ChipRow>
        <Chip
          role="button"
          icon="sliders"
          title={active > 0 ? `Filters (${active})` : 'Filters'}
          selected={active > 0}
          onPress={() => setSheetOpen(true)}
        />
        <SwitchChips filters={filters} setFilters={setFilters} />
      </ChipRow>
      <View style={styles.summary}>
        <Text role="status" aria-live="polite" variant="small" color="muted" style={styles.count}>
          {`${countOf(results.length, 'recipe')}${understoodAs}${complete ? '' : ' so far'}`}
        </Text>
        <DropDown
          title="Sort by"
          variant="small"
          choices={searched ? [BEST_MATCH, ...ORDERS] : ORDERS}
          chosen={browsing.order}
          onChoose={browsing.setOrder}
        />
      </View>
      {sheetOpen && <FilterSheet browsing={browsing} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
  },
  count: { flexShrink: 1 },
});
