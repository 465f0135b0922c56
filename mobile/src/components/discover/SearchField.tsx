import { MAX_QUERY_LENGTH } from '@meal-prep/core/discover/search/query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { colors, corners, fonts, outlined, space, TOUCH_SIZE } from '@/theme';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChange }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.pill, focused && styles.focused]}>
      <Icon name="search" size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="x" size={18} label="Clear search" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...outlined,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    marginTop: 2,
    marginBottom: space.sm,
    paddingLeft: space.md,
    borderRadius: corners.pill,
  },
  // The pill shows the focus in place of the browser's square ring.
  focused: { boxShadow: `0 0 0 1px ${colors.ink}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.sm,
    color: colors.ink,
    fontFamily: fonts.text,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
