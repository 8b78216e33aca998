const LOGO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

export async function openReportBuilder(app, clientName = '沢田') {
  await app.openClient(clientName);
  await app.selectMenuItem('reportBuilder.title');
}

/** Sets `businessName` and a logo on the open Branding screen. */
export async function fillBranding(app, businessName) {
  await app.getControl('textbox', 'branding.businessName').fill(businessName);
  await app.chooseFile('branding.logo.pick', LOGO_PATH);
  await app.getControl('button', 'branding.logo.remove').waitFor();
}

export async function toggleSections(app, sections) {
  for (const section of sections) {
    await app.getControl('checkbox', `report.sections.${section}`).click();
  }
}
