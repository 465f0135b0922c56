import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, MAX_CONTENT_WIDTH, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** Open while it is rendered. Close one before opening another: iOS presents one at a time. */
export function Sheet({ title, onClose, children, footer }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + space.md }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    backgroundColor: colors.ground,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md },
});
