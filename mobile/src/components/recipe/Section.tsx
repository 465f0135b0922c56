import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Wrap } from '@/components/ui/Wrap';
import { space } from '@/theme';

interface Props {
  title: string;
  /** A control beside the heading. */
  control?: ReactNode;
  children: ReactNode;
}

export function Section({ title, control, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <Wrap style={styles.heading}>
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {control}
      </Wrap>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, paddingTop: space.sm },
  heading: { justifyContent: 'space-between' },
});
