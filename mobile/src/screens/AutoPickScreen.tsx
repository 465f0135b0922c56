import { MAX_PICKS, PICK_TAGS, type PickTag } from '@meal-prep/core/suggestions/autoPick';
import { router } from 'expo-router';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { PickedDish } from '@/components/autoPick/PickedDish';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Group, GroupRow } from '@/components/ui/Group';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { Wrap } from '@/components/ui/Wrap';
import { useAutoPick } from '@/hooks/useAutoPick';
import { addToCookList } from '@/stores/cookList';

const TAG_NAMES: Record<PickTag, string> = {
  lunchbox: 'Lunchbox',
  'freezer-prep': 'Freezer-prep',
  vegetable: 'Vegetable',
  meat: 'Meat',
  fish: 'Fish',
};

const RELAXED_NOTES = {
  kinds: 'These choices allow less of a mix of mains, sides and vegetables.',
  history: 'Few recipes fit, so some were picked recently.',
  tags: 'Too few recipes have those tags, so others fill the set.',
};

export function AutoPickScreen(): ReactElement {
  const [count, setCount] = useState(3);
  const [tags, setTags] = useState<PickTag[]>([]);
  const { picked, busy, pick, shuffle } = useAutoPick();
  const recipes = picked?.recipes ?? [];

  function addAll(): void {
    if (addToCookList(recipes.map((recipe) => ({ recipe, servings: recipe.baseServings }))))
      router.dismissTo('/to-cook');
  }

  return (
    <Screen
      pushed
      scrolls
      title="Auto pick"
      footer={
        recipes.length > 0 ? <Button title="Add all" disabled={busy} onPress={addAll} /> : undefined
      }
    >
      <Group title="What would you like?">
        <GroupRow title="Dishes">
          <Stepper noun="dishes" min={1} max={MAX_PICKS} value={count} onChange={setCount} />
        </GroupRow>
      </Group>
      <Wrap>
        {PICK_TAGS.map((tag) => (
          <Chip
            key={tag}
            title={TAG_NAMES[tag]}
            selected={tags.includes(tag)}
            onPress={() => setTags(xor(tags, [tag]))}
          />
        ))}
      </Wrap>
      <Button
        title={picked ? 'Pick again' : 'Pick dishes'}
        variant={picked ? 'secondary' : 'primary'}
        busy={busy}
        onPress={() => pick(count, tags)}
      />
      {picked && recipes.length < picked.count && (
        <Banner
          icon="info"
          text={`Only ${recipes.length} of ${picked.count} could be picked. The rest are on To Cook, have foods you avoid or are not loaded yet.`}
        />
      )}
      {picked?.relaxed.map((wish) => (
        <Banner key={wish} icon="info" text={RELAXED_NOTES[wish]} />
      ))}
      {recipes.map((recipe) => (
        <PickedDish
          key={recipe.id}
          recipe={recipe}
          busy={busy}
          onShuffle={() => shuffle(recipe.id)}
        />
      ))}
    </Screen>
  );
}
