export const colors = {
  primary: '#007A4D',
  primaryDark: '#005C39',
  primaryTint: '#E8F5EF',
  primarySoft: '#A7DCC2',
  /** For edges and changed terms. Its contrast is too low for text on white. */
  gold: '#FFB81C',
  goldTint: '#FFF8E1',
  goldOnPrimary: '#FFD666',
  page: '#F4F6FB',
  card: '#FFFFFF',
  input: '#F8FAFF',
  border: '#E0E0E0',
  muted: '#E4E8F1',
  player: '#0D1B2A',
  overlay: 'rgba(13, 27, 42, 0.78)',
  backdrop: 'rgba(13, 27, 42, 0.5)',
  text: '#111111',
  textSecondary: '#555555',
  placeholder: '#6B6B6B',
  onDark: '#FFFFFF',
  danger: '#991B1B',
  warning: '#92400E',
  badge: '#C62828',
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and background pairs for chips and banners. */
export const tones = {
  success: { color: '#065F46', backgroundColor: '#D1FAE5' },
  warning: { color: colors.warning, backgroundColor: '#FEF3C7' },
  danger: { color: colors.danger, backgroundColor: '#FEE2E2' },
  neutral: { color: '#444444', backgroundColor: colors.muted },
} as const;
export type Tone = keyof typeof tones;
