export default function MonthlyTab() {
  return null;
}
