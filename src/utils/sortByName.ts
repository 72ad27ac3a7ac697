/** On Hermes, each call of localeCompare would create a collator. */
const collator = new Intl.Collator();

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
