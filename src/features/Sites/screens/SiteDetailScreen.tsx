// TODO(livemap): stub, replace it
export function SiteDetailScreen() {
  return null;
}
