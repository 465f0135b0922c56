import { isKit, type Recipe } from '@meal-prep/core/catalog/schema';
import { lengthOf } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Section } from './Section';

function Note({
  icon,
  title,
  text,
}: {
  icon: IconName;
  title: string;
  text: string;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text>{text}</Text>
      </View>
    </View>
  );
}

export function Keeping({ recipe }: { recipe: Recipe }): ReactElement {
  const kit = isKit(recipe);
  const chill = kit
    ? 'Freeze it as soon as it is packed.'
    : `Have it in the ${recipe.freezerDays === null ? 'fridge' : 'fridge or freezer'} within ${lengthOf(recipe.chillWithinMin)}.`;
  return (
    <Section title={kit ? 'Keeping and cooking' : 'Keeping and reheating'}>
      <Card>
        <Note icon={kit ? 'snowflake' : 'fridge'} title="To store" text={chill} />
        <Note
          icon={kit ? 'pan' : 'microwave'}
          title={kit ? 'To cook' : 'To serve'}
          text={recipe.reheat}
        />
        {recipe.tip !== '' && <Note icon="star" title="Tip" text={recipe.tip} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 12 },
  words: { flex: 1, gap: 2 },
});
