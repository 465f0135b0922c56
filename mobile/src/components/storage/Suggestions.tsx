import type { StoredDish } from '@meal-prep/core/records/collections';
import { formatLastDay } from '@meal-prep/core/storage/expiry';
import { savedSuggestionId, saveSuggestion } from '@meal-prep/core/suggestions/rearrange';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { usePremium } from '@/hooks/usePremium';
import { useSuggestions } from '@/hooks/useSuggestions';
import { showPremiumPrompt } from '@/stores/premium';
import { saveChanges, useRecords } from '@/stores/records';
import { Method } from './Method';

const promptPremium = (): void => showPremiumPrompt('rearrange');

export function Suggestions({ dish }: { dish: StoredDish }): ReactElement {
  const { data, isError, refetch } = useSuggestions(dish);
  const saved = useRecords((records) => records['personal-recipes']);
  // Asking the server first means that nobody is offered premium for what could not work offline.
  const locked = !usePremium() && data !== undefined;
  useEffect(() => {
    if (locked) promptPremium();
  }, [locked]);

  if (isError)
    return (
      <EmptyState
        icon="wifi-off"
        title="Needs connection"
        action={{ title: 'Retry', onPress: refetch }}
      />
    );
  if (!data) return <Skeleton style={styles.skeleton} />;
  if (locked)
    return (
      <EmptyState
        icon="lock"
        title="Turn it into a new meal"
        action={{ title: 'Get Premium', onPress: promptPremium }}
      />
    );
  if (data.length === 0)
    return (
      <EmptyState
        icon="slash"
        title="No suggestion fits"
        detail="None suits this dish without a food that you avoid."
      />
    );
  return (
    <>
      <Text color="muted">
        New meals from {dish.title}. Its date does not change: eat it by {formatLastDay(dish)}, and
        reheat it only once.
      </Text>
      {data.map((suggestion) => {
        const isSaved = saved.get(savedSuggestionId(dish, suggestion))?.deleted === false;
        return (
          <Card key={suggestion.id} role="group" aria-label={suggestion.title}>
            <Text role="heading" aria-level={2} variant="heading">
              {suggestion.title}
            </Text>
            <Method {...suggestion} />
            <Button
              title={isSaved ? 'Saved in Account' : 'Save recipe'}
              icon={isSaved ? 'check' : 'bookmark'}
              variant="secondary"
              disabled={isSaved}
              onPress={() => saveChanges([saveSuggestion(dish, suggestion)])}
            />
          </Card>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 280 } });
