export default function CalculationMethod() {
  return null;
}
