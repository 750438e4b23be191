import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';

interface StepButtonsProps {
  order: number;
  stepCount: number;
  onChange: (order: number) => void;
  onFinish: () => void;
}

export function StepButtons({ order, stepCount, onChange, onFinish }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        variant="outline"
        label={t('common.back')}
        isDisabled={order === 1}
        onPress={() => onChange(order - 1)}
        style={styles.back}
      />
      {order < stepCount ? (
        <Button
          label={t('recipes.playback.nextStep')}
          onPress={() => onChange(order + 1)}
          style={styles.forward}
        />
      ) : (
        <Button
          variant="brand"
          label={t('recipes.playback.finish')}
          onPress={onFinish}
          style={styles.forward}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { minWidth: '32%' },
  forward: { flex: 1, paddingHorizontal: 0 },
});
