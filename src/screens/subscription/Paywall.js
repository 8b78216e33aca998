export default function Paywall() {
  return null;
}
