import { useState } from 'react';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';

import { ConfirmWriteDialog } from '../components/ConfirmWriteDialog';
import { useEditorActions } from './EditorActionsContext';

interface RemoveButtonProps {
  texts: { button: string; title: string; message: string; confirm: string; success: string };
  icon?: IconName;
  sendWrite: () => Promise<void>;
}

/** Deletes or retires the edited entity after a confirmation, and closes the editor. */
export function RemoveButton({ texts, icon = 'trash-2', sendWrite }: RemoveButtonProps) {
  const { closeEditor } = useEditorActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess() {
    setIsConfirming(false);
    closeEditor();
  }

  return (
    <>
      <Button label={texts.button} icon={icon} variant="destructiveSecondary" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmWriteDialog
          title={texts.title}
          message={texts.message}
          confirmLabel={texts.confirm}
          successMessage={texts.success}
          isDestructive
          sendWrite={sendWrite}
          onSuccess={handleSuccess}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
