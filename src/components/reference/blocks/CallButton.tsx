import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import type { PhoneContact } from '@/src/models/content/referenceCard';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

/** Opens the dialler on Android and the call prompt on iOS, so one accidental tap cannot place a call. */
export function CallButton({ phoneNumber, description, isEmergency = false }: PhoneContact): ReactElement {
  const colors = useColors();
  // `openURL` rejects on a device with no phone app.
  const { runAction: startCall } = useAsyncAction(async () => {
    await openURL(`tel:${phoneNumber.replace(/ /g, '')}`);
  }, `The call did not start. Dial ${phoneNumber} on any phone.`);
  const backgroundColor = isEmergency ? colors.error : colors.primary;
  const color = isEmergency ? colors.onError : colors.onPrimary;

  return (
    <TouchableRipple
      role="button"
      aria-label={`Call ${phoneNumber}, ${description}`}
      onPress={() => startCall()}
      borderless
      style={[styles.button, { backgroundColor }]}
    >
      <View style={styles.content}>
        <Icon source="phone" size={sizes.icon} color={color} />
        <View style={styles.text}>
          <Text variant={isEmergency ? 'headlineSmall' : 'titleLarge'} style={{ color }}>
            Call {phoneNumber}
          </Text>
          <Text variant="bodyMedium" style={{ color }}>
            {description}
          </Text>
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: sizes.radius },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1 },
});
