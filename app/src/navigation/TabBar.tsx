import { radii, spacing } from '@punnet/brand/tokens';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { useBottomBarHeightSetter } from '../components/Toast';
import { TabTouchable } from '../components/Touchable';
import type { TabParamList } from '../libs/routes';
import { createStyles } from '../libs/theme';

type TabName = keyof TabParamList;

const tabIcons: Record<TabName, { idle: IconName; selected: IconName }> = {
  Home: { idle: 'home-outline', selected: 'home' },
  Offers: { idle: 'pricetags-outline', selected: 'pricetags' },
  Card: { idle: 'qr-code', selected: 'qr-code' },
  Kitchen: { idle: 'restaurant-outline', selected: 'restaurant' },
  List: { idle: 'checkbox-outline', selected: 'checkbox' },
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'ink' : 'muted';
  const isCardTab = name === 'Card';

  return (
    <TabTouchable isSelected={isSelected} label={label} onPress={onPress} style={styles.tab}>
      <View style={[styles.iconFrame, isCardTab && styles.cardIconFrame]}>
        <Icon
          name={tabIcons[name][isSelected ? 'selected' : 'idle']}
          size={22}
          color={isCardTab ? 'onBrand' : color}
        />
      </View>
      <Text variant="tab" color={color} numberOfLines={1}>
        {label}
      </Text>
    </TabTouchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const setHeight = useBottomBarHeightSetter('tabBar');
  return (
    <Row
      role="tablist"
      onLayout={event => setHeight(event.nativeEvent.layout.height - insets.bottom)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.page },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
  iconFrame: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center' },
  cardIconFrame: { borderRadius: radii.pill, backgroundColor: colors.brand },
}));
