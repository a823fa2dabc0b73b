import { formatCount } from '@/src/utils/formatCount';
import { type GetRandom, getRandomInteger, getRandomItem } from '@/src/utils/random';

import { calculateApplicationVolume, calculateForwardSpeed, calculateNozzleOutput } from '../calculators';
import type { Problem } from './problem';

/** 3.05 to 5 km/h. Omits paces near 1 m/s, at which inverting the division gives the right answer. */
const SECONDS_PER_100_M = [72, 75, 78, 80, 82, 84, 86, 88, 90, 92, 95, 105, 108, 110, 112, 115, 118];

export function createForwardSpeedProblem(getRandom: GetRandom): Problem {
  const distanceM = getRandomItem([20, 25, 30, 40, 50, 100], getRandom);
  const timeSec = Math.round((distanceM * getRandomItem(SECONDS_PER_100_M, getRandom)) / 100);
  const minutes = Math.floor(timeSec / 60);
  const seconds = timeSec % 60;
  const minutesText = minutes > 0 ? `${formatCount(minutes, 'minute')} ` : '';
  const {
    results: [answer],
    workingLines,
  } = calculateForwardSpeed({ distanceM, timeSec });
  return {
    stem: `You walk ${distanceM} m in ${minutesText}${seconds} seconds. What is your forward speed?`,
    answer,
    workingLines,
    wrongValues: {
      metresPerSecond: distanceM / timeSec,
      metresPerMinute: (distanceM * 60) / timeSec,
      secondsPerMetre: timeSec / distanceM,
      divisionInverted: (timeSec * 3.6) / distanceM,
      dividedByFactor: distanceM / timeSec / 3.6,
      factorAs36: answer.value * 10,
      courseAs100M: 360 / timeSec,
      minuteAs100Seconds: (answer.value * timeSec) / (minutes * 100 + seconds),
      secondsAsDecimalMinutes: (answer.value * timeSec) / ((minutes + seconds / 100) * 60),
    },
  };
}

export function createNozzleOutputProblem(getRandom: GetRandom): Problem {
  const timeSec = getRandomItem([15, 20, 30], getRandom);
  // 10 to 40 mL/s is 0.6 to 2.4 L/min.
  const collectedMl = getRandomInteger(timeSec, timeSec * 4, getRandom) * 10;
  const collectedL = collectedMl / 1000;
  const {
    results: [answer],
    workingLines,
  } = calculateNozzleOutput({ collectedMl, timeSec });
  return {
    stem: `You collect ${collectedMl} mL from the nozzle in ${timeSec} seconds. What is the nozzle output?`,
    answer,
    workingLines,
    wrongValues: {
      notScaledToMinute: collectedL,
      scalingInverted: (collectedL * timeSec) / 60,
      timeAs30Seconds: collectedL * 2,
      timeAs15Seconds: collectedL * 4,
      litresPerSecond: collectedL / timeSec,
      millilitresPerSecond: collectedMl / timeSec,
      minuteAs100Seconds: (collectedL * 100) / timeSec,
      litreAs100Ml: answer.value * 10,
    },
  };
}

export function createApplicationVolumeProblem(getRandom: GetRandom): Problem {
  const speedKmh = getRandomItem([3, 3.2, 4, 4.2, 4.5], getRandom);
  // Never 1 m, at which omitting the swath gives the right answer.
  const swathM = getRandomItem([0.5, 0.6, 0.75, 0.8, 0.9, 1.2], getRandom);
  // 1.2 to 2 L/min per metre of swath keeps the volume between about 150 and 400 L/ha.
  const outputLMin = Math.round(swathM * getRandomInteger(12, 20, getRandom)) / 10;
  const {
    results: [answer],
    workingLines,
  } = calculateApplicationVolume({ outputLMin, speedKmh, swathM });
  return {
    stem: `Your nozzle gives ${outputLMin} L/min. You walk at ${speedKmh} km/h and the swath is ${swathM} m. What is the application volume?`,
    answer,
    workingLines,
    wrongValues: {
      factorAs60: answer.value / 10,
      factorAs6000: answer.value * 10,
      factorOmitted: answer.value / 600,
      swathOmitted: answer.value * swathM,
      multipliedBySwath: answer.value * swathM * swathM,
      swathInCentimetres: answer.value / 100,
      speedOmitted: answer.value * speedKmh,
      speedInMetresPerSecond: answer.value * 3.6,
    },
  };
}
