export default function MarriageTab() {
  return null;
}
