import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pictureUrl, type PictureSize } from '@/stores/pictures';
import { colors } from '@/theme';

interface Props {
  /** A recipe's or step's `photoUrl`. */
  path: string | null | undefined;
  /** Empty where a caption beside it says the same. */
  alt: string;
  /** Shows while loading and offline. */
  color?: string;
  size?: PictureSize;
  style?: StyleProp<ViewStyle>;
}

export function Picture({
  path,
  alt,
  color = colors.faint,
  size = 'card',
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.frame, { backgroundColor: color }, style]}>
      {path ? (
        <Image
          source={pictureUrl(path, size)}
          recyclingKey={path}
          alt={alt}
          accessibilityLabel={alt}
          accessible={alt !== ''}
          contentFit="cover"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
