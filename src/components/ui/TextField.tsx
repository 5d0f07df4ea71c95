import { Input, InputField } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { colors, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string | undefined;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="detail" color="red" role="alert">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Stack gap="sm">
      {!isLabelHidden && <Text variant="caption">{label}</Text>}
      <Input isInvalid={Boolean(error)}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <InputField
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accentDark}
          style={inputProps.multiline ? styles.multiline : undefined}
          {...inputProps}
        />
      </Input>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  multiline: { minHeight: 2 * sizes.control, textAlignVertical: 'top' },
});
