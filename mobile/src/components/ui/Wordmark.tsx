import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

export function Wordmark({ large }: { large?: boolean }): ReactElement {
  return (
    <View style={large ? styles.stacked : styles.inline}>
      <Image
        alt=""
        accessibilityLabel=""
        source={require('../../../assets/mark.svg')}
        style={large ? styles.largeMark : styles.mark}
      />
      <Text role="heading" variant={large ? 'hero' : 'title'} maxFontSizeMultiplier={1.3}>
        Meal Prep Recipe
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { alignItems: 'center', gap: space.sm },
  mark: { width: 36, height: 36 },
  largeMark: { width: 120, height: 120 },
});
