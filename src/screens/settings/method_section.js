export default function MethodSection() {
  return null;
}
