import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { getToneColors, type Tone } from '@/src/themes/colors';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

export type OptionStatus = 'unselected' | 'selected' | 'correct' | 'incorrect';

const STATUS_APPEARANCES: Record<OptionStatus, { tone: Tone; icon: string; caption?: string } | null> = {
  unselected: null,
  selected: { tone: 'info', icon: 'radiobox-marked' },
  correct: { tone: 'success', icon: 'check-circle', caption: 'Right answer' },
  incorrect: { tone: 'error', icon: 'close-circle', caption: 'Your answer' },
};

interface AnswerOptionProps {
  letter: string;
  text: string;
  status: OptionStatus;
  isChosen: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AnswerOption({
  letter,
  text,
  status,
  isChosen,
  isDisabled,
  onPress,
}: AnswerOptionProps): ReactElement {
  const colors = useColors();
  const appearance = STATUS_APPEARANCES[status];
  const { accent, container } = getToneColors(colors, appearance?.tone ?? 'info');
  const optionColors = appearance
    ? { backgroundColor: container, borderColor: accent }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <TouchableRipple
      role="radio"
      aria-label={[`${letter}: ${text}`, appearance?.caption].filter(Boolean).join(', ')}
      aria-checked={isChosen}
      disabled={isDisabled}
      onPress={onPress}
      borderless
      style={[styles.option, optionColors]}
    >
      <View style={styles.row}>
        <View style={styles.marker}>
          {appearance ? (
            <Icon source={appearance.icon} size={sizes.icon} color={accent} />
          ) : (
            <Text variant="titleMedium" style={{ color: accent }}>
              {letter}
            </Text>
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyLarge">{text}</Text>
          {appearance?.caption !== undefined && (
            <Text variant="labelMedium" style={{ color: accent }}>
              {appearance.caption}
            </Text>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: {
    justifyContent: 'center',
    minHeight: sizes.mainTouchTarget,
    padding: spacing.md,
    borderRadius: sizes.radius,
    borderWidth: sizes.selectedBorder,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: { alignItems: 'center', minWidth: sizes.icon },
  text: { flex: 1 },
});
