import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';
import { useStore } from 'zustand';

import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { STUDY_ROUTE_DEFINITIONS, STUDY_ROUTES, type StudyRoute } from '@/src/models/profile';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

const ROUTE_ICONS: Record<StudyRoute, string> = {
  pa1: 'book-open-variant',
  pa6a: 'sprinkler-variant',
  both: 'certificate-outline',
  rodent: 'rodent',
};

/** The four routes. Choosing one saves it to the profile. */
export function RouteOptions({ onSaved }: { onSaved?: () => void }): ReactElement {
  const colors = useColors();
  const { clock } = useServices();
  const { value: profile, updateValue } = useStore(useStores().profile);
  const { runAction: saveRoute } = useAsyncAction(async (route: StudyRoute) => {
    await updateValue((current) => ({ createdAt: clock.getNow().toISOString(), ...current, route }));
    onSaved?.();
  });

  return (
    <View role="radiogroup" aria-label="Route" style={styles.list}>
      {STUDY_ROUTES.map((route) => {
        const { title, description } = STUDY_ROUTE_DEFINITIONS[route];
        const isSelected = route === profile?.route;
        const optionColors = isSelected
          ? { backgroundColor: colors.tint, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        return (
          <TouchableRipple
            key={route}
            role="radio"
            aria-label={`${title}, ${description}`}
            aria-checked={isSelected}
            onPress={() => saveRoute(route)}
            borderless
            style={[styles.option, optionColors]}
          >
            <View style={styles.row}>
              <Icon source={ROUTE_ICONS[route]} size={spacing.xxl} color={colors.primary} />
              <View style={styles.text}>
                <Text variant="titleLarge">{title}</Text>
                <SecondaryText>{description}</SecondaryText>
              </View>
              <Icon
                source={isSelected ? 'check-circle' : 'chevron-right'}
                size={sizes.icon}
                color={colors.primary}
              />
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  option: { padding: spacing.md, borderRadius: sizes.radius, borderWidth: sizes.selectedBorder },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
