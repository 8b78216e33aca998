export default function PaidFeature({children}) {
  return children;
}
