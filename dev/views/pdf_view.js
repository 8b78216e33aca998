export default function PdfView() {
  return null;
}
