export default function LuckTab() {
  return null;
}
