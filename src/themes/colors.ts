export const lightColors = {
  primary: '#0B4F8A',
  onPrimary: '#FFFFFF',
  /** The fill of tinted cards and selected controls. */
  tint: '#EAF2FA',
  background: '#F7F9FB',
  surface: '#FFFFFF',
  onSurface: '#14202B',
  onSurfaceVariant: '#4A5866',
  outline: '#6E7D8B',
  outlineVariant: '#D5DDE5',
  appBar: '#0B4F8A',
  onAppBar: '#FFFFFF',
  success: '#1B6E35',
  successContainer: '#E7F4EA',
  error: '#B3261E',
  errorContainer: '#FCECEA',
  warning: '#8A5300',
  warningContainer: '#FFF3DF',
  inverseSurface: '#22303C',
  inverseOnSurface: '#F1F5F9',
  inversePrimary: '#9CCAFA',
  /** Covers the screen behind a dialog. */
  backdrop: '#14202B80',
};

export type Palette = typeof lightColors;

export const darkColors: Palette = {
  primary: '#9CCAFA',
  onPrimary: '#062B4D',
  tint: '#182E43',
  background: '#0E151C',
  surface: '#18212B',
  onSurface: '#E8EEF4',
  onSurfaceVariant: '#B0BECB',
  outline: '#8494A3',
  outlineVariant: '#33414F',
  appBar: '#11395E',
  onAppBar: '#FFFFFF',
  success: '#86D69C',
  successContainer: '#15301E',
  error: '#FFB0A8',
  errorContainer: '#401B18',
  warning: '#F5BF6B',
  warningContainer: '#38290F',
  inverseSurface: '#E8EEF4',
  inverseOnSurface: '#14202B',
  inversePrimary: '#0B4F8A',
  backdrop: '#000000B3',
};

export type Tone = 'info' | 'success' | 'warning' | 'error';

export interface ToneColors {
  accent: string;
  container: string;
}

export function getToneColors(palette: Palette, tone: Tone): ToneColors {
  if (tone === 'info') {
    return { accent: palette.primary, container: palette.tint };
  }
  return { accent: palette[tone], container: palette[`${tone}Container`] };
}
