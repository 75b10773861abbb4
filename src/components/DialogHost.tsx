import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { Dialog, type DialogContent } from './Dialog';
import { ModalUnderlay } from './ModalUnderlay';

type ShowDialog = (content: DialogContent) => void;

const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error('useDialog requires a DialogHost');
  return showDialog;
}

/**
 * Wraps each route. The dialog is a view inside its route, because iOS cannot dismiss a native modal and the
 * sheet that presents it at the same time.
 */
export function DialogHost({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<DialogContent | null>(null);
  const showDialog = useCallback((newContent: DialogContent) => {
    Keyboard.dismiss();
    setContent(newContent);
  }, []);

  return (
    <DialogContext value={showDialog}>
      <ModalUnderlay isCovered={content !== null}>{children}</ModalUnderlay>
      {content && <Dialog {...content} onClose={() => setContent(null)} />}
    </DialogContext>
  );
}
