import { useFlashListContext } from '@shopify/flash-list';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of a FlashList whose data can shrink. A layout event can arrive after its row was
 * removed, and FlashList then throws "index out of bounds".
 */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (list?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}
