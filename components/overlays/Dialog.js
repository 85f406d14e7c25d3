import { useCallback } from 'react';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { useOverlay } from './OverlayProvider.js';
import { Sheet } from './Sheet.js';

/** Each of `actions` is Button props with the `value` to close with, or with an `onPress` that keeps it open. */
export function Dialog({ title, message, actions = [], cancelLabel = 'Cancel', onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      {actions.filter(Boolean).map(({ value, ...buttonProps }) => (
        <Button key={buttonProps.label} onPress={() => onClose(value)} {...buttonProps} />
      ))}
      <Button variant="link" label={cancelLabel} onPress={() => onClose()} />
    </Sheet>
  );
}

/** Returns `confirmAction({title, message, confirmLabel, destructive})`, which resolves with true if confirmed. */
export function useConfirmation() {
  const showOverlay = useOverlay();
  return useCallback(
    async ({ confirmLabel, destructive, ...dialogProps }) => {
      const actions = [{ label: confirmLabel, value: true, variant: destructive ? 'danger' : 'primary' }];
      return (await showOverlay(Dialog, { ...dialogProps, actions })) === true;
    },
    [showOverlay],
  );
}
