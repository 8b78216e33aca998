export default function TraceTab() {
  return null;
}
