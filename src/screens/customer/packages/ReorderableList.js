import * as Haptics from 'expo-haptics';
import { createContext, useCallback, useContext } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { IconButton } from '../../../components/base/IconButton';
import { createStyles } from '../../../styles/createStyles';
import { sizes, spacing } from '../../../styles/theme';

// A pan that starts outside the column of handles belongs to the enclosing scroll view.
const HANDLE_COLUMN = { right: 0, width: sizes.target + spacing.sm };

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];
const OFFSET_BY_ACTION = { moveUp: -1, moveDown: 1 };

// The handles read the order from a context, so that a change to one item re-renders no other row.
const OrderContext = createContext(null);

const getItemId = (item) => item.id;

function DragHandle({ item, onDragStart }) {
  const { items, getLabel, onReorder } = useContext(OrderContext);
  const index = items.findIndex(({ id }) => id === item.id);

  function moveItem({ nativeEvent: { actionName } }) {
    const nextIndex = index + OFFSET_BY_ACTION[actionName];
    const reorderedItems = items.filter(({ id }) => id !== item.id);
    reorderedItems.splice(nextIndex, 0, item);
    onReorder(reorderedItems);
    AccessibilityInfo.announceForAccessibility(`Position ${nextIndex + 1} of ${items.length}`);
  }

  return (
    <IconButton
      icon="reorder-two-outline"
      label={`Reorder ${getLabel(item)}`}
      accessibilityActions={MOVE_ACTIONS.filter(
        ({ name }) => items[index + OFFSET_BY_ACTION[name]],
      )}
      onAccessibilityAction={moveItem}
      onPressIn={onDragStart}
    />
  );
}

/**
 * A list that does not scroll, whose rows move by a handle at their right edge or by that handle's
 * accessibility actions. It is the only importer of react-native-draggable-flatlist.
 * @template {{ id: string }} Item
 * @param {object} props
 * @param {Item[]} props.items
 * @param {boolean} props.enabled False removes the handles.
 * @param {(item: Item) => string} props.getLabel Names an item's handle.
 * @param {(item: Item, handle: React.ReactNode) => React.ReactNode} props.renderItem
 * @param {(items: Item[]) => void} props.onReorder
 */
export function ReorderableList({ items, enabled, getLabel, renderItem, onReorder }) {
  const styles = useStyles();
  const renderRow = useCallback(
    ({ item, drag, isActive }) => (
      <View style={styles.row}>
        <View testID={isActive ? 'dragged-row' : undefined} style={isActive && styles.dragged}>
          {renderItem(item, enabled && <DragHandle item={item} onDragStart={drag} />)}
        </View>
      </View>
    ),
    [enabled, renderItem, styles],
  );

  return (
    <OrderContext value={{ items, getLabel, onReorder }}>
      <DraggableFlatList
        data={items}
        keyExtractor={getItemId}
        renderItem={renderRow}
        initialNumToRender={items.length}
        scrollEnabled={false}
        keyboardShouldPersistTaps="handled"
        activationDistance={5}
        dragHitSlop={enabled ? HANDLE_COLUMN : { right: 0, width: 0 }}
        containerStyle={styles.list}
        onDragBegin={() => Haptics.impactAsync()}
        onPlaceholderIndexChange={() => Haptics.selectionAsync()}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
      />
    </OrderContext>
  );
}

const useStyles = createStyles(({ radii, shadows }) => ({
  list: { marginBottom: -spacing.md },
  row: { paddingBottom: spacing.md },
  dragged: { borderRadius: radii.card, boxShadow: shadows.floating },
}));
