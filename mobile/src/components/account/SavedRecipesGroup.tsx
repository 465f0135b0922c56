import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Group, GroupRow } from '@/components/ui/Group';
import { useRecords } from '@/stores/records';

export function SavedRecipesGroup(): ReactElement | null {
  const records = useRecords((all) => all['personal-recipes']);
  const saved = [...records.values()]
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.title.localeCompare(b.title));
  if (saved.length === 0) return null;
  return (
    <Group title="Saved recipes">
      {saved.map(({ id, title, basedOnTitle }) => (
        <GroupRow
          key={id}
          icon="bookmark"
          title={title}
          detail={`From ${basedOnTitle}`}
          onPress={() => router.push({ pathname: '/saved/[id]', params: { id } })}
        />
      ))}
    </Group>
  );
}
