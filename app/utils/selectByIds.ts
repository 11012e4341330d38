/** Returns the topics or groups that `ids` name, in the order of `ids`. Unknown ids are skipped. */
export function selectByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
}
