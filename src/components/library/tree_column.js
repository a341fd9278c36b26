export default function TreeColumn() {
  return null;
}
