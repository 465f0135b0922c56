import { isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import { leadsToFinish } from '@meal-prep/core/cooking/finish';
import { waitOf } from '@meal-prep/core/cooking/forecast';
import { back, pause } from '@meal-prep/core/cooking/moves';
import { lengthOf } from '@meal-prep/core/cooking/words';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { goOn, goToFinish } from '@/stores/cooking';
import { changeSession } from '@/stores/session';
import { colors, corners, outlined, space } from '@/theme';
import type { SessionProps } from './StepPage';

/** The bar is large already, and must leave room for the step at the largest text sizes. */
const MAX_TEXT_SCALE = 1.3;

function SideButton({
  title,
  icon,
  ...rest
}: {
  title: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable aria-label={title} style={[styles.button, styles.side]} {...rest}>
      <Icon name={icon} size={26} />
      <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

/** What pressing the main button tells the app. */
function meaningOfNext({ session, outlook }: SessionProps): string | undefined {
  const step = outlook.steps[session.currentIndex];
  if (!step || session.currentIndex < outlook.nextIndex) return undefined;
  if (isHandsOn(step.kind)) return 'I have done this';
  return session.plan[session.currentIndex].timer
    ? undefined
    : `Starts its ${lengthOf(step.minutes)} timer`;
}

export function Controls({ session, outlook }: SessionProps): ReactElement {
  const waiting = session.currentIndex === outlook.nextIndex && waitOf(session, outlook) !== null;
  const last = leadsToFinish(session, outlook);
  const title = last ? 'Finish' : 'Next';
  const meaning = waiting ? 'Not yet' : meaningOfNext({ session, outlook });
  const color = waiting ? 'ink' : 'surface';
  return (
    <View style={styles.bar}>
      <SideButton
        title="Back"
        icon="chevron-left"
        disabled={session.currentIndex === 0}
        onPress={() => changeSession(back)}
      />
      <SideButton title="Pause" icon="pause" onPress={() => changeSession(pause)} />
      <Touchable
        aria-label={title}
        accessibilityHint={meaning}
        onPress={() => void (last ? goToFinish() : goOn())}
        style={[styles.button, styles.main, !waiting && styles.ready]}
      >
        <Text variant="hero" color={color} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {title}
        </Text>
        {meaning && (
          <Text variant="small" color={color} centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {meaning}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: space.sm },
  button: {
    ...outlined,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 76,
    paddingHorizontal: space.xs,
    borderRadius: corners.card,
  },
  side: { minWidth: 68 },
  main: { flex: 1 },
  ready: { backgroundColor: colors.ink },
});
