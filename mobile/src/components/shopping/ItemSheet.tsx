import type { ManualLine } from '@meal-prep/core/shopping/lines';
import type { ManualItemForm } from '@meal-prep/core/shopping/manualItem';
import { useState, type ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet';
import { Wrap } from '@/components/ui/Wrap';
import { useItemForm } from '@/hooks/useItemForm';
import { showToast } from '@/stores/toast';
import { AislePicker } from './AislePicker';
import { ItemSuggestions } from './ItemSuggestions';

interface Props {
  /** The item to edit. Without one, the sheet adds. */
  line?: ManualLine;
  draft?: ManualItemForm;
  /** Hands back what was typed and not saved. */
  onClose: (draft?: ManualItemForm) => void;
}

export function ItemSheet({ line, draft, onClose }: Props): ReactElement {
  const { form, known, setName, setAisle, submit } = useItemForm(line, draft);
  const [name, aisle] = useWatch({ control: form.control, name: ['name', 'aisle'] });
  // A toast would be behind the sheet.
  const [last, setLast] = useState<{ text: string; stored: boolean }>();

  const save = (): void =>
    submit((item, storing) => {
      onClose();
      void storing.then((stored) => stored && !line && showToast(`Added to ${item.aisle}`));
    });
  const saveAndStay = (): void =>
    submit((item, storing) => {
      // After the form's reset, which forgets its fields until they are drawn again.
      void storing.then((stored) => {
        setLast({
          stored,
          text: stored
            ? `Added ${item.name}`
            : `Could not save ${item.name} on this device. Free some space.`,
        });
        setTimeout(() => form.setFocus('name'));
      });
    });

  const field = (
    key: 'name' | 'quantity' | 'unit',
    label: string,
    props: TextInputProps
  ): ReactElement => (
    <Controller
      control={form.control}
      name={key}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <Field
          ref={ref}
          label={label}
          value={value}
          error={error?.message}
          onChangeText={onChange}
          onSubmitEditing={save}
          submitBehavior="submit"
          returnKeyType="done"
          autoComplete="off"
          {...props}
          style={key !== 'name' && styles.half}
        />
      )}
    />
  );

  return (
    <Sheet
      title={line ? 'Edit item' : 'Add an item'}
      onClose={() => onClose(form.getValues())}
      footer={
        <Wrap>
          {!line && (
            <Button
              variant="secondary"
              title="Add and next"
              onPress={saveAndStay}
              style={styles.half}
            />
          )}
          <Button title={line ? 'Save' : 'Add'} onPress={save} style={styles.half} />
        </Wrap>
      }
    >
      {last && (
        <Banner
          icon={last.stored ? 'check' : 'alert-circle'}
          color={last.stored ? 'ok' : 'expired'}
          text={last.text}
        />
      )}
      {field('name', 'Name', {
        autoFocus: true,
        placeholder: 'Milk, kitchen roll…',
        onChangeText: setName,
      })}
      <ItemSuggestions known={known} typed={name} onPick={(item) => setName(item.name)} />
      <Wrap style={styles.pair}>
        {field('quantity', 'Quantity', {
          placeholder: 'Optional',
          keyboardType: 'numbers-and-punctuation',
        })}
        {field('unit', 'Unit', {
          placeholder: 'g, l, tins…',
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
      </Wrap>
      <AislePicker aisle={aisle} onChange={setAisle} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
