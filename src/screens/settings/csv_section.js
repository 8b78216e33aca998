export default function CsvSection() {
  return null;
}
