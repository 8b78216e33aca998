/** A marker: preview.css blurs the element before it. */
export default function Blur() {
  return <div className="blur" />;
}
