import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

interface ConfirmationButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'accent'> {
  question: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** A text button whose action runs only after a confirmation. */
export function ConfirmationButton({
  question,
  message,
  confirmLabel,
  onConfirm,
  ...button
}: ConfirmationButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function confirmAction(): void {
    setIsOpen(false);
    onConfirm();
  }

  return (
    <>
      <Button {...button} variant="text" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={question}
          message={message}
          actions={[{ label: confirmLabel, accent: button.accent, onPress: confirmAction }]}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
