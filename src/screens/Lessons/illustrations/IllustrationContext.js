import { createContext, useContext } from 'react';
import { useTheme } from '../../../context/ThemeContext';

// `ink`, `muted`, `accent`, `calliper`, `towards` and `good` are legible as text on `ground`.
const COLORS_BY_SCHEME = {
  light: {
    ground: '#ffffff',
    ink: '#111827',
    muted: '#4b5563',
    grid: '#d1d5db',
    panel: '#f3f4f6',
    accent: '#1d4ed8',
    beam: '#3b82f6',
    calliper: '#b45309',
    towards: '#dc2626',
    good: '#15803d',
    muscle: '#e9a3a8',
    valve: '#9f3a47',
    blood: '#fff1f2',
    vein: '#dbeafe',
    liver: '#d9b99b',
    skin: '#f3dcc8',
    skinEdge: '#c9a184',
    bone: '#fffaf2',
    cloth: '#93b4d9',
    probe: '#f8fafc',
    probeEdge: '#475569',
  },
  dark: {
    ground: '#111827',
    ink: '#f9fafb',
    muted: '#9ca3af',
    grid: '#374151',
    panel: '#1f2937',
    accent: '#60a5fa',
    beam: '#60a5fa',
    calliper: '#fbbf24',
    towards: '#f87171',
    good: '#4ade80',
    muscle: '#9b4a58',
    valve: '#fecdd3',
    blood: '#2a1620',
    vein: '#172a52',
    liver: '#5f4535',
    skin: '#6f5647',
    skinEdge: '#a5846d',
    bone: '#b7a797',
    cloth: '#3b5b85',
    probe: '#e2e8f0',
    probeEdge: '#64748b',
  },
};

/** False in a thumbnail, where text would be too small to read. */
export const AreLabelsVisibleContext = createContext(true);

export const useAreLabelsVisible = () => useContext(AreLabelsVisibleContext);

export const useIllustrationColors = () =>
  COLORS_BY_SCHEME[useTheme().colorScheme];
