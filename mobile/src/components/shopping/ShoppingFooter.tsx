import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Wrap } from '@/components/ui/Wrap';
import { useAnyBought } from '@/hooks/useShoppingList';
import { clearChecked } from '@/stores/shopping';

export function ShoppingFooter({ onAdd }: { onAdd: () => void }): ReactElement {
  const anyBought = useAnyBought();
  return (
    <Wrap>
      <Button
        variant="secondary"
        title="Clear checked"
        disabled={!anyBought}
        onPress={clearChecked}
        style={styles.button}
      />
      <Button variant="dashed" icon="plus" title="Add item" onPress={onAdd} style={styles.button} />
    </Wrap>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1, flexBasis: 130 } });
