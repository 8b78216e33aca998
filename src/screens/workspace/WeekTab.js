export default function WeekTab() {
  return null;
}
