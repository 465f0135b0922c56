import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_CONTENT_WIDTH, space } from '@/theme';
import { IconButton } from './IconButton';
import { SwipeBack } from './SwipeBack';
import { Text } from './Text';

interface Props {
  /** Text, or an element such as a drop-down. */
  title?: ReactNode;
  /** Gives it a back button and swipe-back, and keeps it clear of the home bar. */
  pushed?: boolean;
  /** The back button's name, where leaving means something more. */
  backLabel?: string;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
  /** Pads the content and scrolls it. Leave it off around a list. */
  scrolls?: boolean;
  /** A fixed action bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen opened from a link has nothing behind it, so Discover stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  pushed,
  backLabel = 'Back',
  actions,
  scrolls,
  footer,
  children,
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: pushed ? bottom : 0,
    paddingLeft: left,
    paddingRight: right,
  };
  const page = (
    <View style={[styles.ground, insets]}>
      <View style={styles.column}>
        {(title || pushed) && (
          <View style={[styles.header, pushed && styles.pushedHeader]}>
            {pushed && <IconButton icon="arrow-left" label={backLabel} onPress={goBack} />}
            <View style={styles.fill}>
              {typeof title === 'string' ? (
                <Text role="heading" variant={pushed ? 'heading' : 'title'} numberOfLines={2}>
                  {title}
                </Text>
              ) : (
                title
              )}
            </View>
            {actions}
          </View>
        )}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
  return pushed ? <SwipeBack onBack={goBack}>{page}</SwipeBack> : page;
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  pushedHeader: { paddingLeft: space.xs },
  content: { flexGrow: 1, gap: space.md, padding: space.md, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
});
