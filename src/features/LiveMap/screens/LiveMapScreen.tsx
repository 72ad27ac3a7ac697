// TODO(livemap): stub, replace it
export function LiveMapScreen() {
  return null;
}
