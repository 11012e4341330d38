import { type ReactNode, useState } from 'react';
import { TextButton } from './TextButton';

interface Props<Item> {
  items: Item[];
  previewCount: number;
  renderItems(items: Item[]): ReactNode;
}

/** Shows the first `previewCount` items, and a button for the rest when more than one remains. */
export function ExpandableList<Item>({ items, previewCount, renderItems }: Props<Item>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && items.length > previewCount + 1;

  return (
    <>
      {renderItems(isTruncated ? items.slice(0, previewCount) : items)}
      {isTruncated && (
        <TextButton
          icon="chevron-down"
          label={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
