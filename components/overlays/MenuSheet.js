import { ListRow } from '../ListRow.js';
import { PageList } from '../Screen.js';
import { Sheet } from './Sheet.js';

/** A list of `items`, each ListRow props. Pressing one closes the sheet and then calls its `onPress`. */
export function MenuSheet({ title, items, header, onClose }) {
  function renderItem({ item: { onPress, ...rowProps } }) {
    const handlePress = () => {
      onClose();
      return onPress();
    };
    return <ListRow {...rowProps} onPress={onPress && handlePress} />;
  }

  return (
    <Sheet title={title} scrollable={false} onClose={onClose}>
      <PageList
        data={items.filter(Boolean)}
        initialNumToRender={15}
        renderItem={renderItem}
        ListHeaderComponent={header}
      />
    </Sheet>
  );
}
