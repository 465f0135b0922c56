import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ToastOptions } from '@/stores/toast';
import { colors, corners, MAX_CONTENT_WIDTH, space, TOUCH_SIZE } from '@/theme';

/** Clears the tab bar and a screen's action bar, within reach of a thumb. */
const BOTTOM_OFFSET = 136;

function note({
  text1,
  props: { action, failure },
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.note, failure && styles.failure]}>
      <Text color="surface" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" color="surface">
            {action.title}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const CONFIG = { note };

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" bottomOffset={bottom + BOTTOM_OFFSET} />;
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: TOUCH_SIZE,
    marginHorizontal: space.md,
    borderRadius: corners.card,
    backgroundColor: colors.ink,
  },
  failure: { backgroundColor: colors.expired },
  text: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  action: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: space.md },
});
