import type { ManualItemForm } from '@meal-prep/core/shopping/manualItem';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ItemSheet } from '@/components/shopping/ItemSheet';
import { ShoppingFooter } from '@/components/shopping/ShoppingFooter';
import { ShoppingList } from '@/components/shopping/ShoppingList';
import { ShopProgress } from '@/components/shopping/ShopProgress';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLine } from '@/hooks/useShoppingList';
import { rebuildShoppingList, shareShoppingList } from '@/stores/shopping';
import { showToast } from '@/stores/toast';

/** Stands for the line's id while an item is being added. */
const NEW_ITEM = '';

async function rebuild(): Promise<void> {
  if (await rebuildShoppingList()) showToast('List rebuilt, with your checks kept');
}

export function ShoppingScreen(): ReactElement {
  const [editing, setEditing] = useState<string>();
  // Closing the sheet by a stray tap loses nothing that was typed.
  const [draft, setDraft] = useState<{ id: string; form?: ManualItemForm }>();
  const line = useLine(editing ?? NEW_ITEM);
  const item = line?.manual ? line : undefined;
  return (
    <Screen
      title={
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          Shopping
        </Text>
      }
      actions={
        <>
          <IconButton
            icon="refresh-cw"
            size={20}
            label="Rebuild list"
            onPress={() => void rebuild()}
          />
          <IconButton icon="list" label="Aisle order" onPress={() => router.push('/aisle-order')} />
          <IconButton icon="share" label="Share list" onPress={() => void shareShoppingList()} />
        </>
      }
      footer={<ShoppingFooter onAdd={() => setEditing(NEW_ITEM)} />}
    >
      <ShopProgress />
      <ShoppingList onEdit={setEditing} />
      {editing !== undefined && (
        <ItemSheet
          line={item}
          draft={draft?.id === editing ? draft.form : undefined}
          onClose={(form) => {
            setDraft({ id: editing, form });
            setEditing(undefined);
          }}
        />
      )}
    </Screen>
  );
}
