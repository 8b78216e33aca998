/** The input of PreviewApp.fillClientEditor whose pillars are 戊辰 丁巳 壬申 丁未. */
export const CLIENT = {
  familyName: '沢田',
  givenName: '恵美',
  sex: 'female',
  birthDate: '1988-05-17',
  birthTime: '14:30',
  municipalityCode: '40130',
};
