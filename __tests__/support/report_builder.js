import {launchApp, openClient, pressButton, pressControl} from './app';
import {buildClient} from './builders';
import {getSharedFile} from './file_services';
import {createProServices} from './services';

export async function selectReportBuilder() {
  await pressButton('Menu');
  await pressControl('menuitem', 'Report builder');
}

/** Launches the app as a subscriber and opens the report builder of the default client. */
export async function openReportBuilder({
  records,
  services = createProServices(),
} = {}) {
  await launchApp({records: {client: [buildClient()], ...records}, services});
  await openClient('沢田');
  await selectReportBuilder();
  return services;
}

/** Returns the text of the file last shared. For a PDF, that is the HTML it was printed from. */
export function readSharedText(services) {
  return new TextDecoder().decode(getSharedFile(services).bytes);
}
