import {RECORD_TYPES} from './record_types';

/** The record types that the user made. Device state and derived records are not among them. */
export const BACKUP_TYPES = Object.keys(RECORD_TYPES).filter(
  type =>
    RECORD_TYPES[type].scope !== 'device' && !RECORD_TYPES[type].isDerived,
);
