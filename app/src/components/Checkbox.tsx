import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldProps } from '../libs/useForm';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps extends FieldProps<boolean> {
  label: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps): ReactNode {
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        label={label}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={error ? 'bad' : 'ink'}
        />
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
