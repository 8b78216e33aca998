import {MS_PER_DAY} from '../utils/dates';
import {floorMod} from '../utils/math';

const J2000_INSTANT_UTC = Date.UTC(2000, 0, 1, 12);
const MS_PER_JULIAN_CENTURY = 36525 * MS_PER_DAY;
const RADIANS_PER_DEGREE = Math.PI / 180;

export const MINUTES_PER_DEGREE = 4;

/**
 * Returns apparent minus mean solar time at `instantUtc`, in minutes.
 * Meeus, Astronomical Algorithms, equation 28.1, with the solar position of chapter 25.
 * Angles are in degrees unless the name says radians.
 */
export function calculateEquationOfTime(instantUtc) {
  const {sin, cos, atan2} = Math;
  const centuries = (instantUtc - J2000_INSTANT_UTC) / MS_PER_JULIAN_CENTURY;

  const meanLongitude =
    280.46646 + centuries * (36000.76983 + centuries * 0.0003032);
  const anomalyRadians =
    (357.52911 + centuries * (35999.05029 - centuries * 0.0001537)) *
    RADIANS_PER_DEGREE;
  const equationOfCenter =
    (1.914602 - centuries * (0.004817 + centuries * 0.000014)) *
      sin(anomalyRadians) +
    (0.019993 - centuries * 0.000101) * sin(2 * anomalyRadians) +
    0.000289 * sin(3 * anomalyRadians);

  const lunarNodeRadians = (125.04 - 1934.136 * centuries) * RADIANS_PER_DEGREE;
  const nutation = -0.00478 * sin(lunarNodeRadians);
  const aberration = -0.00569;
  const longitudeRadians =
    (meanLongitude + equationOfCenter + aberration + nutation) *
    RADIANS_PER_DEGREE;
  const obliquity =
    23.439291 - 0.0130042 * centuries + 0.00256 * cos(lunarNodeRadians);
  const obliquityCosine = cos(obliquity * RADIANS_PER_DEGREE);
  const rightAscension =
    atan2(obliquityCosine * sin(longitudeRadians), cos(longitudeRadians)) /
    RADIANS_PER_DEGREE;

  const difference =
    meanLongitude - 0.0057183 - rightAscension + nutation * obliquityCosine;
  return (floorMod(difference + 180, 360) - 180) * MINUTES_PER_DEGREE;
}
