import { useState } from 'react';
import { Button } from './Button';
import { ListCard } from './ListCard';

const INITIAL_ROW_COUNT = 10;
const ROW_COUNT_STEP = 50;

/**
 * A ListCard that mounts the rows of a long list on request.
 * @param {{ items: object[], renderRow: (item: object) => React.ReactElement }} props
 */
export function ExpandableListCard({ items, renderRow }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          title={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </ListCard>
  );
}
