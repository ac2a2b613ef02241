import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { Field, type FieldProps, getControlStyle } from './Field';
import { Input, type InputProps } from './Input';
import { Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, InputProps {
  prefix?: string;
  suffix?: string;
  /** Controls beside the input's frame. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  warning,
  error,
  isHighlighted,
  fill,
  prefix,
  suffix,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fieldProps = { label, hint, warning, error, isHighlighted, fill };
  return (
    <Field {...fieldProps}>
      <Row wrap>
        {leading}
        <Row
          fill
          style={[
            getControlStyle(fieldProps),
            styles.frame,
            isFocused && error === undefined && styles.focused,
            inputProps.readOnly && styles.readOnly,
          ]}
        >
          {prefix !== undefined && (
            <Text variant={inputProps.variant ?? 'input'} style={styles.affix}>
              {prefix}
            </Text>
          )}
          <Input
            {...inputProps}
            aria-label={label}
            style={inputProps.multiline && styles.multiline}
            onFocus={() => setIsFocused(true)}
            onBlur={(event) => {
              setIsFocused(false);
              inputProps.onBlur?.(event);
            }}
          />
          {suffix !== undefined && (
            <Text color="textSecondary" style={styles.affix}>
              {suffix}
            </Text>
          )}
        </Row>
        {trailing}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { minWidth: 128 },
  focused: { borderColor: colors.primary },
  readOnly: { backgroundColor: colors.muted },
  affix: { flexShrink: 0 },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
});
