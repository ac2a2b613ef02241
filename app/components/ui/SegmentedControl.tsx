import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing, TOUCH_TARGET } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  getLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text
            variant="chip"
            align="center"
            color={option === value ? 'primaryDark' : 'textSecondary'}
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    marginHorizontal: spacing.md,
    marginTop: spacing.gutter,
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 60,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 2,
  },
  selected: { ...shadows.card, backgroundColor: colors.card },
});
