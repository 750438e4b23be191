import { spacing } from '@punnet/brand/tokens';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Text } from './Text';
import { TabTouchable } from './Touchable';

interface FilterTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterTabs<Value>({ options, value, onChange }: FilterTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <TabTouchable
              key={option.label}
              isSelected={isSelected}
              label={option.label}
              onPress={() => onChange(option.value)}
              style={styles.tab}
            >
              <Text variant="label" color={isSelected ? 'brandText' : 'muted'}>
                {option.label}
              </Text>
              {isSelected && <View style={styles.underline} />}
            </TabTouchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  content: { paddingHorizontal: spacing.xs },
  tab: { alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  underline: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 3,
    backgroundColor: colors.brand,
  },
}));
