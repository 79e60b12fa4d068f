export const colors = {
  accent: '#23A2A4',
  primary: '#00777A',
  onPrimary: '#FFFFFF',
  borderOnPrimary: 'rgba(255, 255, 255, 0.25)',
  background: '#E4F1EF',
  surface: '#FFFFFF',
  surfaceTint: '#E9F5F6',
  surfaceMuted: '#F0F0F0',
  text: '#191919',
  textSecondary: '#666666',
  border: '#E0E0E0',
  backdrop: 'rgba(0, 0, 0, 0.55)',
  success: '#007552',
  warning: '#A34F00',
  danger: '#C22B2B',
  finding: '#5B6B7C',
  plannedFill: '#FDD9B0',
};

export type ColorName = keyof typeof colors;

export type Tone = 'success' | 'warning' | 'info' | 'danger' | 'neutral';

export const tones: Record<
  Tone,
  { text: ColorName; fill: string; edge: string }
> = {
  success: { text: 'success', fill: '#E6F8EB', edge: '#54B196' },
  warning: { text: 'warning', fill: '#FEF2E6', edge: '#FAA754' },
  info: { text: 'primary', fill: '#E9F5F6', edge: '#6CBEBF' },
  danger: { text: 'danger', fill: '#FDE8E8', edge: '#EF6666' },
  neutral: { text: 'textSecondary', fill: '#F0F0F0', edge: '#B5B5B5' },
};
