import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { DiscardChangesGuard } from '@/components/overlays/DiscardChangesGuard';
import { useToast } from '@/components/overlays/useToast';
import { FormScreen } from '@/components/screen/FormScreen';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { layout } from '@/constants/layout';
import { useOnlineMutation } from '@/core/writes/useOnlineMutation';

import { EditorActionsContext, type EditorActions } from './EditorActionsContext';
import { SaveBar } from './SaveBar';

interface EditorScreenProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveValues: (values: Output) => Promise<void>;
  successMessage: string;
  /** Navigates away after a successful save or removal. */
  onClose: () => void;
  children: ReactNode;
}

/** The frame of every editor: it validates, saves, reports a failure and protects unsaved input. */
export function EditorScreen<Values extends FieldValues, Output>(props: EditorScreenProps<Values, Output>) {
  const { title, subtitle, form, saveValues, successMessage, onClose, children } = props;
  const showToast = useToast();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [isClosing, setIsClosing] = useState(false);
  const { isDirty, errors } = useFormState({ control: form.control });
  const save = useOnlineMutation(saveValues);

  const actions = useMemo<EditorActions>(
    () => ({
      clearSaveError: save.reset,
      closeEditor: () => setIsClosing(true),
      scrollToView(view) {
        if (contentRef.current) {
          view.measureLayout(contentRef.current, (_x, y) =>
            scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
          );
        }
      },
    }),
    [isMotionReduced, save.reset],
  );

  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (isClosing) {
      handleClose();
    }
  }, [isClosing]);

  function handleSuccess() {
    showToast({ message: successMessage });
    setIsClosing(true);
  }

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    save.mutate(values, { onSuccess: handleSuccess });
  }, save.reset);

  const saveBar = (
    <SaveBar
      isSaving={save.isPending}
      hasInvalidFields={Object.keys(errors).length > 0}
      error={save.error}
      onSave={submitForm}
    />
  );

  return (
    <FormScreen header={<ScreenHeader title={title} subtitle={subtitle} />} scrollRef={scrollRef} footer={saveBar}>
      <View ref={contentRef} collapsable={false} style={[styles.content, save.isPending && styles.inert]}>
        <FormProvider {...form}>
          <EditorActionsContext value={actions}>{children}</EditorActionsContext>
        </FormProvider>
      </View>
      <DiscardChangesGuard hasChanges={isDirty && !isClosing} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: layout.cardGap },
  // An edit made during a save would be lost when the screen closes.
  inert: { pointerEvents: 'none', opacity: 0.6 },
});
