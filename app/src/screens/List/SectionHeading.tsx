import { spacing } from '@punnet/brand/tokens';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListStore } from '../../features/list/ListProvider';
import { useDeleteItems } from '../../features/list/useDeleteItems';
import type { Section } from './useListEntries';

function CheckedHeading(): ReactNode {
  const { t } = useTranslation();
  const { state } = useListStore();
  const deleteItems = useDeleteItems();

  return (
    <Row spread wrap style={styles.checkedHeading}>
      <Text role="heading" variant="capitals" color="muted">
        {t('list.checkedSection')}
      </Text>
      <Touchable
        label={t('list.clearChecked')}
        onPress={() => deleteItems(state.getState().items.filter(item => item.checked))}
        style={styles.action}
      >
        <Text variant="label" color="brandText">
          {t('list.clearChecked')}
        </Text>
      </Touchable>
    </Row>
  );
}

export const SectionHeading = memo(function SectionHeading({
  section,
}: {
  section: Section;
}): ReactNode {
  const { t } = useTranslation();
  if (section === 'checked') {
    return <CheckedHeading />;
  }
  return (
    <Text role="heading" variant="capitals" color="muted" style={styles.heading}>
      {section === 'other' ? t('list.otherSection') : t(`common.departments.${section}`)}
    </Text>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  checkedHeading: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  action: { justifyContent: 'center' },
});
