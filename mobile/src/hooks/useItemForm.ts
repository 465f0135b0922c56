import { zodResolver } from '@hookform/resolvers/zod';
import type { Aisle } from '@meal-prep/core/catalog/vocabulary';
import type { ManualLine } from '@meal-prep/core/shopping/lines';
import {
  manualItemSchema,
  type ManualItem,
  type ManualItemForm,
} from '@meal-prep/core/shopping/manualItem';
import { recogniseItem, type KnownItem } from '@meal-prep/core/shopping/suggestions';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { saveManualItem } from '@/stores/shopping';
import { useKnownItems } from './useShoppingList';

const BLANK_FORM: ManualItemForm = { name: '', quantity: '', unit: '', aisle: 'Other' };

interface ItemForm {
  form: UseFormReturn<ManualItemForm, unknown, ManualItem>;
  known: KnownItem[];
  /** Brings the aisle along, until the user has chosen one. */
  setName: (name: string) => void;
  setAisle: (aisle: Aisle) => void;
  /** If the form is valid, saves it, empties it and calls `then`. */
  submit: (then: (item: ManualItem, stored: Promise<boolean>) => void) => void;
}

const formOf = ({ name, qty, unit, aisle }: ManualLine): ManualItemForm => ({
  name,
  quantity: String(qty ?? ''),
  unit,
  aisle,
});

/** Edits `line`, or adds an item when there is none. */
export function useItemForm(
  line: ManualLine | undefined,
  draft: ManualItemForm | undefined
): ItemForm {
  const known = useKnownItems();
  const first = draft ?? (line ? formOf(line) : BLANK_FORM);
  const aisleOf = (name: string): Aisle => recogniseItem(known, name)?.aisle ?? 'Other';
  const [aisleChosen, setAisleChosen] = useState(() => first.aisle !== aisleOf(first.name));
  const form = useForm({ resolver: zodResolver(manualItemSchema), defaultValues: first });
  const { isSubmitted } = form.formState;
  return {
    form,
    known,
    setName(name) {
      form.setValue('name', name, { shouldValidate: isSubmitted });
      const recognised = recogniseItem(known, name);
      // An item that is being edited stays in its aisle unless it becomes a known thing.
      if (!aisleChosen) form.setValue('aisle', recognised?.aisle ?? line?.aisle ?? 'Other');
    },
    setAisle(aisle) {
      setAisleChosen(true);
      form.setValue('aisle', aisle);
    },
    submit: (then) =>
      void form.handleSubmit((item) => {
        const ingredientId = recogniseItem(known, item.name)?.ingredientId ?? null;
        const stored = saveManualItem({ ...item, ingredientId }, line?.id);
        setAisleChosen(false);
        form.reset(BLANK_FORM);
        then(item, stored);
      })(),
  };
}
