import { createContext } from 'react';

/** Android's largest setting, and the 200% that WCAG asks for. iOS goes beyond 350%. */
export const MAX_FONT_SCALE = 2;

/** The largest font scale in a subtree. AppText and useWindowSize both apply it, so text and layout agree. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);
