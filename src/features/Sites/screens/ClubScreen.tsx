// TODO(livemap): stub, replace it
export function ClubScreen() {
  return null;
}
