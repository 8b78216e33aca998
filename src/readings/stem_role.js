/** Returns the ten god of a pillar's stem, or the name of the day master, which has none. */
export function describeStemRole(t, {stemTenGod}) {
  return stemTenGod ? t(`terms.tenGod.${stemTenGod}`) : t('terms.dayMaster');
}
