export default function TopicsTab() {
  return null;
}
