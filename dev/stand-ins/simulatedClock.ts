import { format } from 'date-fns/format';

import type { Clock } from '@/domain/services/Clock';

import { getSimulatedDate } from '../faults';

/** Keeps the real time of day on the simulated date. */
export const simulatedClock: Clock = {
  getNow() {
    const now = new Date();
    const isoDate = getSimulatedDate();
    return isoDate ? new Date(`${isoDate}T${format(now, 'HH:mm:ss.SSS')}`) : now;
  },
};
