// eslint-disable-next-line no-restricted-imports
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefAttributes } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

/**
 * FlashList throws if a row's layout event arrives after the data has shrunk, which would crash the
 * app. That row is gone, so the event can be dropped: https://github.com/Shopify/flash-list/issues/2291
 */
function Cell({ onLayout, ...props }: ViewProps): ReactNode {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes('index out of bounds')) {
        throw error;
      }
    }
  }

  return <View {...props} onLayout={handleLayout} />;
}

/** A FlashList with the settings that every list of the app needs. */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // Otherwise the list would scroll after a row that moves, such as a ticked one.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
