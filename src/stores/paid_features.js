export const FREE_CLIENT_LIMIT = 3;

/** Every paid feature, with the group that presents it on the Paywall. The rest of the app is free. */
export const PAID_FEATURES = {
  unlimitedClients: {group: 'clients'},
  topics: {group: 'readings'},
  monthly: {group: 'readings'},
  marriage: {group: 'readings'},
  name: {group: 'readings'},
  compatibility: {group: 'comparison'},
  compare: {group: 'comparison'},
  annualTimeline: {group: 'comparison'},
  report: {group: 'reports'},
  backup: {group: 'data'},
  restore: {group: 'data'},
  csvExport: {group: 'data'},
  csvImport: {group: 'data'},
};

/** Thrown by a store that is asked for a paid `feature` on the free tier. */
export class PaidFeatureError extends Error {
  constructor(feature) {
    super(`feature ${feature} requires an active subscription`);
    this.name = 'PaidFeatureError';
    this.feature = feature;
  }
}
