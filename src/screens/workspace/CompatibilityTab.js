export default function CompatibilityTab() {
  return null;
}
