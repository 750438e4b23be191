import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { RadioMark } from '../../components/RadioMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { APPEARANCES, type Preferences } from '../../services/preferences';
import { useDeviceValue, useRuntime } from '../../services/runtime';

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useRuntime();
  const currentAppearance = useDeviceValue(preferences).appearance;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAppearance(appearance: Preferences['appearance']): void {
    void preferences.set({ ...preferences.get(), appearance });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('profile.appearance')}
        value={t(`profile.appearances.${currentAppearance}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('profile.appearance')} onClose={() => setIsSheetOpen(false)}>
          {APPEARANCES.map(appearance => (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={appearance === currentAppearance}
              label={t(`profile.appearances.${appearance}`)}
              onPress={() => selectAppearance(appearance)}
              style={styles.option}
            >
              <Text variant="bodyMedium" style={styles.optionLabel}>
                {t(`profile.appearances.${appearance}`)}
              </Text>
              <RadioMark isSelected={appearance === currentAppearance} />
            </Touchable>
          ))}
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center' },
  optionLabel: { flex: 1 },
});
