import type { Suggestion } from '@meal-prep/core/suggestions/rearrange';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/Badge';
import { NumberedStep } from '@/components/ui/NumberedStep';
import { Text } from '@/components/ui/Text';

/** How to make a suggestion, or a recipe that was saved from one. */
export function Method({
  minutes,
  staples,
  steps,
}: Pick<Suggestion, 'minutes' | 'staples' | 'steps'>): ReactElement {
  return (
    <>
      <Badge icon="clock" text={`${minutes} min`} />
      {staples.length > 0 && <Text color="muted">You need: {staples.join(', ')}</Text>}
      {steps.map((step, index) => (
        <NumberedStep key={index} number={index + 1}>
          <Text>{step}</Text>
        </NumberedStep>
      ))}
    </>
  );
}
