// Tailwind greys with a blue accent. Every text colour has a contrast of 4.5 or more on
// background, surface, surfaceRaised and its own tint.
export const PALETTES = {
  light: {
    background: '#f9fafb',
    surface: '#ffffff',
    surfaceRaised: '#f3f4f6',
    border: '#e5e7eb',
    borderStrong: '#868e9c',
    text: '#111827',
    textMuted: '#4b5563',
    textOnAccent: '#ffffff',
    accent: '#1d4ed8',
    accentFill: '#2563eb',
    accentTint: '#e3edff',
    success: '#166534',
    successTint: '#dcfce7',
    caution: '#92400e',
    cautionTint: '#fef3c7',
    error: '#b91c1c',
    errorTint: '#fee2e2',
    backdrop: 'rgba(3, 7, 18, 0.5)',
  },
  dark: {
    background: '#030712',
    surface: '#111827',
    surfaceRaised: '#1f2937',
    border: '#273142',
    borderStrong: '#6b7280',
    text: '#f9fafb',
    textMuted: '#9ca3af',
    textOnAccent: '#ffffff',
    accent: '#60a5fa',
    accentFill: '#2563eb',
    accentTint: '#14254d',
    success: '#4ade80',
    successTint: '#0b2f1c',
    caution: '#fbbf24',
    cautionTint: '#36240a',
    error: '#f87171',
    errorTint: '#3d1215',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
};

/** Returns the foreground and background colours of a tone: accent, success, caution, error or muted. */
export function getToneColors(colors, tone) {
  return tone === 'muted'
    ? { foreground: colors.textMuted, background: colors.surfaceRaised }
    : { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
