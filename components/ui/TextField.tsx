import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Leaves label to screen readers, for a field whose purpose is already visible. */
  isLabelHidden?: boolean;
  error?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error = null,
  leading,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.brand : colors.border;
  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        {leading}
        <View style={styles.content}>
          {!isLabelHidden && (
            <AppText aria-hidden variant="caption" color="textMuted">
              {label}
            </AppText>
          )}
          <TextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.primary}
            scrollEnabled={!inputProps.multiline}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { color: colors.text }, style]}
          />
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </Pressable>
      <ErrorText message={error} />
    </View>
  );
}

const FRAME_PADDING = 14;

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 48,
    paddingHorizontal: FRAME_PADDING,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
  content: { flex: 1, gap: 2, paddingVertical: 9 },
  input: {
    padding: 0,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  trailing: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginLeft: -SPACING.small,
    marginRight: -FRAME_PADDING,
  },
});
