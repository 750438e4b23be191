import { palettes, sizes, spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { Pressable, Switch } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { createStyles, useTheme } from '../../libs/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.section}>
      <Text role="heading" variant="capitals" color="muted">
        {title}
      </Text>
      {children}
    </Column>
  );
}

interface SettingRowProps {
  icon: IconName;
  title: string;
  detail: string;
  control?: ReactNode;
}

export function SettingRow({ icon, title, detail, control }: SettingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} size={22} />
      <Column fill accessible>
        <Text variant="bodyMedium">{title}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </Column>
      {control}
    </Row>
  );
}

interface SwitchRowProps extends Omit<SettingRowProps, 'control'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers operate the platform's switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const control = (
    <Switch
      // The native Switch ignores aria-label.
      accessibilityLabel={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.muted, true: colors.brand }}
      ios_backgroundColor={colors.muted}
      thumbColor={palettes.light.page}
    />
  );
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <SettingRow {...rowProps} control={control} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { marginTop: spacing.sm },
  row: {
    minHeight: sizes.toolbar,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
