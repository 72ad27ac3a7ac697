import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { useEditorActions } from './EditorActionsContext';

interface FieldAnchorProps {
  /** The `ref` of a react-hook-form field. */
  fieldRef: RefCallBack;
  children: ReactNode;
}

/** react-hook-form focuses the first invalid field. For a control that takes no focus, this scrolls to it instead. */
export function FieldAnchor({ fieldRef, children }: FieldAnchorProps) {
  const { scrollToView } = useEditorActions();
  const viewRef = useRef<View>(null);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      Keyboard.dismiss();
      if (viewRef.current) {
        scrollToView(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
