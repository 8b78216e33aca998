export default function Backup() {
  return null;
}
