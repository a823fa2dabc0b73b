import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useServices } from '@/src/contexts/ServicesContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useClockTick } from '@/src/hooks/useClockTick';
import { getRemainingSeconds, type RunningMockTest } from '@/src/models/mockTests/mockTest';
import { useColors } from '@/src/themes/theme';
import { formatCount } from '@/src/utils/formatCount';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const TICK_INTERVAL_MS = 500;
const WARNING_MINUTES = 5;

/** Owns the ticking state, so that a tick re-renders nothing else. */
export function Countdown({ mockTest }: { mockTest: RunningMockTest }): ReactElement {
  const colors = useColors();
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getRemainingSeconds(mockTest, clock.getNow()),
  );
  useClockTick((now) => setRemainingSeconds(getRemainingSeconds(mockTest, now)), TICK_INTERVAL_MS);

  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = remainingSeconds % 60;
  const isNearDeadline = minutes < WARNING_MINUTES;
  useAnnouncement(isNearDeadline ? `Less than ${WARNING_MINUTES} minutes left` : null);

  return (
    <Text
      role="timer"
      aria-label={minutes === 0 ? 'Less than a minute left' : `${formatCount(minutes, 'minute')} left`}
      variant="titleLarge"
      style={[styles.digits, { color: isNearDeadline ? colors.error : colors.onSurface }]}
    >
      {minutes}:{String(seconds).padStart(2, '0')} left
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
