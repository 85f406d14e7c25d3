import { useConfirmation } from '../overlays/Dialog.js';
import { Sheet } from '../overlays/Sheet.js';
import { SubmitButton } from './SubmitButton.js';

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** A sheet around a `useValidatedForm` form. It asks before discarding changes. */
export function FormSheet({ form, title, submitLabel = 'Save', submitVariant, onClose, children }) {
  const confirmAction = useConfirmation();

  async function handleDismiss() {
    if (!form.isDirty || (await confirmAction(DISCARD_QUESTION))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={handleDismiss}
      footer={<SubmitButton form={form} label={submitLabel} variant={submitVariant} />}
    >
      {children}
    </Sheet>
  );
}
