import LegalPage from './legal_page';

export default function Privacy() {
  return <LegalPage documentId="privacy" />;
}
