import type { Recipe } from '@meal-prep/core/catalog/schema';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '@/theme';
import { Picture } from './Picture';
import { Text } from './Text';

interface Props {
  title: string;
  /** Undefined once it has left the catalog. */
  recipe: Pick<Recipe, 'photoUrl' | 'color'> | undefined;
  /** Lines under the title. */
  children: ReactNode;
}

/** A dish's small picture beside its title. */
export function PictureRow({ title, recipe, children }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Picture path={recipe?.photoUrl} color={recipe?.color} alt="" style={styles.picture} />
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  picture: {
    width: 84,
    height: 84,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: colors.ink,
  },
  words: { flex: 1, gap: space.xs },
});
