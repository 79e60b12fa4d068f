import { StyleSheet, type ViewStyle } from 'react-native';
import { tones, type Tone } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 4, control: 8, card: 10, sheet: 20, pill: 999 };

export const sizes = {
  control: 48,
  touchTarget: 44,
  /** Bottom padding that keeps the end of a list clear of a floating button. */
  floatingButtonInset: 88,
};

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 3px 8px rgba(0, 0, 0, 0.25)',
};

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: sizes.floatingButtonInset,
  },
});

/** A tinted fill with an edge on the start side, as on badges, banners and schedule blocks. */
export function getToneStyle(tone: Tone): ViewStyle {
  return {
    backgroundColor: tones[tone].fill,
    borderStartColor: tones[tone].edge,
    borderStartWidth: 4,
    borderRadius: radii.badge,
  };
}
