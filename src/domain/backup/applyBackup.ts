import type {Feedback} from '../feedback/feedback';
import type {BackupData} from './backup';

/** The union of both lists. An item that either side has sent stays sent. */
function mergeFeedback(currentItems: Feedback[], importedItems: Feedback[]): Feedback[] {
  const itemsById = new Map(currentItems.map(item => [item.id, item]));
  for (const item of importedItems) {
    if (!itemsById.has(item.id) || item.status === 'sent') {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

/** The data after an import. A backup's card data is used only on a device that has none. */
export function applyBackup(current: BackupData, imported: BackupData): BackupData {
  const {cards, cardMeta} = current.cards.length > 0 ? current : imported;
  return {
    ...imported,
    cards,
    cardMeta,
    feedback: mergeFeedback(current.feedback, imported.feedback),
  };
}
