import { countOf } from '@meal-prep/core/cooking/words';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

interface Props {
  title: string;
  description: string;
  avoidedCount: number;
  children: ReactNode;
}

/** The top of a collection's or book's page. */
export function CollectionIntro({
  title,
  description,
  avoidedCount,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="hero">
        {title}
      </Text>
      {description !== '' && <Text>{description}</Text>}
      {children}
      {avoidedCount > 0 && (
        <Banner
          icon="slash"
          text={`The foods you avoid hide ${countOf(avoidedCount, 'dish', 'dishes')}.`}
          action={{ title: 'Change', onPress: () => router.navigate('/avoid') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 12, paddingHorizontal: space.md, paddingBottom: space.sm },
});
