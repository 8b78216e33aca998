import LegalPage from './legal_page';

export default function Terms() {
  return <LegalPage documentId="terms" />;
}
