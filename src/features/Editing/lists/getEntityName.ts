/** A referentially stable `getSearchText` for lists that are searched by name. */
export function getEntityName(entity: { name: string }): string {
  return entity.name;
}
