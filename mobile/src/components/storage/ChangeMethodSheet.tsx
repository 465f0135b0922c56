import type { StoredDish } from '@meal-prep/core/records/collections';
import { moveDish } from '@meal-prep/core/storage/dishes';
import { formatLastDay } from '@meal-prep/core/storage/expiry';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { changeMethod } from '@/stores/storage';

const REFUSALS = {
  expired:
    'It is past its use-by date, and freezing or moving it will not make it safe. Discard it.',
  unfreezable: 'This dish cannot be frozen: its texture is spoiled by thawing.',
  'no-days-left':
    'Its fridge days were used up before it was frozen. Thaw it in the microwave and heat it through straight away.',
};

interface Props {
  dish: StoredDish;
  now: number;
  onClose: () => void;
}

export function ChangeMethodSheet({ dish, now, onClose }: Props): ReactElement {
  const moved = moveDish(dish, now);
  return (
    <Sheet title={dish.title} onClose={onClose}>
      {typeof moved === 'string' ? (
        <Text>{REFUSALS[moved]}</Text>
      ) : (
        <>
          <Text>
            In the {moved.method} it keeps until {formatLastDay(moved)}.{' '}
            {moved.method === 'fridge'
              ? 'Thaw it there, covered, on the lowest shelf.'
              : 'Seal it with as little air as you can.'}
          </Text>
          <Button
            title={`Move to ${moved.method}`}
            icon={moved.method === 'fridge' ? 'fridge' : 'snowflake'}
            onPress={() => {
              changeMethod(dish.id);
              onClose();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
