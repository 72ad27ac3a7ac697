import { createContext, use } from 'react';
import type { View } from 'react-native';

export interface EditorActions {
  scrollToView(view: View): void;
  clearSaveError(): void;
  /** Leaves the editor without asking about unsaved changes. */
  closeEditor(): void;
}

export const EditorActionsContext = createContext<EditorActions | null>(null);

export function useEditorActions(): EditorActions {
  const actions = use(EditorActionsContext);
  if (actions === null) {
    throw new Error('useEditorActions must be called inside an EditorScreen');
  }
  return actions;
}
