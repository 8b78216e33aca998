export default function ReportBuilder() {
  return null;
}
