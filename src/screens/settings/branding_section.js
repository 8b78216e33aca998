export default function BrandingSection() {
  return null;
}
