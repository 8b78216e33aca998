import {NIL, v5 as hashToUuid} from 'uuid';

/** Returns a hash of everything that a cached chart depends on. */
export function hashChartInputs(birthInput, calculationMethod, appVersion) {
  return hashToUuid(
    JSON.stringify([birthInput, calculationMethod, appVersion]),
    NIL,
  );
}
