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
import { DiscountBadge } from '../../features/offers/DiscountBadge';
import { createStyles } from '../../libs/theme';
import { SwipeToDelete } from './SwipeToDelete';

interface LineRowProps {
  line: ListLine;
  offer?: Offer;
  recipeTitle?: string;
  onEdit: (line: ListLine) => void;
}

function LineText({ line, offer, recipeTitle }: Omit<LineRowProps, 'onEdit'>): ReactNode {
  const styles = useStyles();
  if (line.checked) {
    return (
      <Text variant="bodyMedium" color="muted" style={styles.checkedText}>
        {line.text}
      </Text>
    );
  }
  return (
    <>
      <Row wrap style={styles.title}>
        <Text variant="bodyMedium" style={styles.text}>
          {line.text}
        </Text>
        {offer && <DiscountBadge offer={offer} />}
      </Row>
      {recipeTitle !== undefined && (
        <Text variant="small" color="muted">
          {recipeTitle}
        </Text>
      )}
    </>
  );
}

function LineControls({
  line,
  offer,
  recipeTitle,
  onEdit,
  isDisabled,
}: LineRowProps & { isDisabled: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { applyChanges } = useListStore();
  const { text, qty, checked, items } = line;
  const description = compact([text, qty, offer && t('list.onOffer'), recipeTitle]).join(', ');

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        label={text}
        disabled={isDisabled}
        onPress={() => applyChanges(items.map(item => ({ ...item, checked: !checked })))}
        style={styles.checkbox}
      >
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={checked ? 'good' : 'muted'}
        />
      </Touchable>
      <Touchable
        label={t('list.editLine', { description })}
        disabled={isDisabled}
        onPress={() => onEdit(line)}
        style={styles.summary}
      >
        <View style={styles.names}>
          <LineText line={line} offer={offer} recipeTitle={recipeTitle} />
        </View>
        {Boolean(qty) && (
          <Text color="muted" style={styles.qty}>
            {qty}
          </Text>
        )}
      </Touchable>
      <View style={styles.hairline} />
    </View>
  );
}

/** Props are compared by value, so that neither a tick nor a sync redraws the other rows. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactNode {
  return (
    <SwipeToDelete line={props.line}>
      {isOpen => <LineControls {...props} isDisabled={isOpen} />}
    </SwipeToDelete>
  );
}, isEqual);

const useStyles = createStyles(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', minHeight: sizes.button },
  checkbox: {
    justifyContent: isLargeText ? 'flex-start' : 'center',
    paddingTop: isLargeText ? spacing.gutter : 0,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
  },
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
  hairline: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: 0,
    height: 1,
    backgroundColor: colors.hairline,
  },
}));
