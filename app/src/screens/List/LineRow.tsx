import { sizes, spacing } from '@punnet/brand/tokens';
import type { ListLine } from '@punnet/domain/list';
import type { Offer } from '@punnet/domain/offers';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useListStore } from '../../features/list/ListProvider';
import { useDeleteItems } from '../../features/list/useDeleteItems';
import { DiscountBadge } from '../../features/offers/DiscountBadge';
import { createStyles } from '../../libs/theme';
import { SwipeToDelete } from './SwipeToDelete';

interface LineRowProps {
  line: ListLine;
  offer?: Offer;
  recipeTitle?: string;
  onEdit: (line: ListLine) => void;
}

function LineSummary({ line, offer, recipeTitle, onEdit }: LineRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { text, qty, checked } = line;
  const description = compact([text, qty, offer && t('list.onOffer'), recipeTitle]).join(', ');

  return (
    <Touchable
      label={t('list.editLine', { description })}
      onPress={() => onEdit(line)}
      style={styles.summary}
    >
      <View style={styles.names}>
        <Row wrap style={styles.title}>
          <Text
            variant="bodyMedium"
            color={checked ? 'muted' : 'ink'}
            style={[styles.text, checked && styles.checkedText]}
          >
            {text}
          </Text>
          {offer && !checked && <DiscountBadge offer={offer} />}
        </Row>
        {recipeTitle !== undefined && !checked && (
          <Text variant="small" color="muted">
            {recipeTitle}
          </Text>
        )}
      </View>
      {Boolean(qty) && (
        <Text color="muted" style={styles.qty}>
          {qty}
        </Text>
      )}
    </Touchable>
  );
}

/** Props are compared by value, so that neither a tick nor a sync redraws the other rows. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { applyChanges } = useListStore();
  const deleteItems = useDeleteItems();
  const { id, text, checked, items } = props.line;

  return (
    <SwipeToDelete
      lineId={id}
      label={t('list.deleteLine', { name: text })}
      onDelete={() => deleteItems(items)}
    >
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-checked={checked}
          label={text}
          onPress={() => applyChanges(items.map(item => ({ ...item, checked: !checked })))}
          style={styles.checkbox}
        >
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={checked ? 'good' : 'muted'}
          />
        </Touchable>
        <LineSummary {...props} />
      </View>
      <View style={styles.hairline} />
    </SwipeToDelete>
  );
}, isEqual);

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', minHeight: sizes.button },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.gutter, paddingRight: spacing.md },
  summary: {
    flex: 1,
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    paddingRight: spacing.gutter,
  },
  names: isLargeText ? {} : { flex: 1 },
  title: { columnGap: spacing.sm },
  text: { maxWidth: '100%' },
  checkedText: { textDecorationLine: 'line-through' },
  qty: isLargeText ? {} : { maxWidth: '40%', textAlign: 'right' },
  hairline: { height: 1, marginHorizontal: spacing.gutter, backgroundColor: colors.hairline },
}));
