export default function Drill() {
  return null;
}
