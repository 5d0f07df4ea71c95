// Free of imports, so that the native configuration and the icon generator can load it.
export const palette = {
  page: '#12181D',
  card: '#1C252C',
  raised: '#29353E',
  text: '#F7F4EC',
  textSecondary: '#A9B6BE',
  onAccent: '#0B1620',
  accent: '#7CC4FF',
  accentLight: '#8FD0FF',
  accentDark: '#62B2FA',
  green: '#4FD9A0',
  amber: '#FFC163',
  red: '#FF8580',
} as const;
