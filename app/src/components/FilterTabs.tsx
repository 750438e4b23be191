import { spacing } from '@punnet/brand/tokens';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../libs/theme';
import { Text } from './Text';
import { TabTouchable } from './Touchable';

const PREVIOUS_TAB_WIDTH = 96;

interface FilterTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterTabs<Value>({ options, value, onChange }: FilterTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsByLabel = useRef(new Map<string, number>());

  function selectOption(option: (typeof options)[number]): void {
    const tabOffset = offsetsByLabel.current.get(option.label) ?? 0;
    // A tab at the edge may be half hidden. The end of the previous one stays in view.
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, tabOffset - PREVIOUS_TAB_WIDTH),
      animated: false,
    });
    onChange(option.value);
  }

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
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
              onPress={() => selectOption(option)}
              onLayout={({ nativeEvent }) =>
                offsetsByLabel.current.set(option.label, nativeEvent.layout.x)
              }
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
