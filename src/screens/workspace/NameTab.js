export default function NameTab() {
  return null;
}
