import { createContext } from 'react';

/** True below a screen's own offline label, where each panel states its time as a caption. */
export const CompactOfflineLabelContext = createContext(false);
