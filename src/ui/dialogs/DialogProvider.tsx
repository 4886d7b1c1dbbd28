import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { ChooseContent, ConfirmContent, MessageContent, PromptContent } from './DialogContents';
import { Sheet } from './Sheet';
import { Toast } from './Toast';
import { type ChooseOptions, type Dialogs, DialogsContext, type SheetOptions } from './useDialogs';

let sheetCount = 0;

/**
 * Shows one sheet at a time, in request order. Sheets are ordinary views, because a Modal is a
 * separate native window that would stay above the lock screen.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [sheets, setSheets] = useState<ReactNode[]>([]);
  const [toastText, setToastText] = useState<string | null>(null);
  const hideToast = useCallback(() => setToastText(null), []);

  const dialogs = useMemo(() => {
    function showSheet<Result>({ renderContent, title, message }: SheetOptions<Result>) {
      Keyboard.dismiss();
      return new Promise<Result | null>(resolve => {
        function closeSheet(result: Result | null) {
          setSheets(queue => queue.filter(queuedSheet => queuedSheet !== sheet));
          resolve(result);
        }
        sheetCount += 1;
        const sheet = (
          <Sheet
            key={sheetCount}
            title={title}
            message={message}
            onDismiss={() => closeSheet(null)}
          >
            {renderContent(closeSheet)}
          </Sheet>
        );
        setSheets(queue => [...queue, sheet]);
      });
    }
    return createDialogs(showSheet, setToastText);
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {sheets[0]}
      {toastText !== null && <Toast text={toastText} onTimeout={hideToast} />}
    </DialogsContext>
  );
}

function createDialogs(showSheet: Dialogs['showSheet'], showToast: Dialogs['showToast']): Dialogs {
  return {
    showSheet,
    showToast,
    async confirmAction(options) {
      const isConfirmed = await showSheet<boolean>({
        ...options,
        renderContent: closeSheet => <ConfirmContent options={options} onClose={closeSheet} />,
      });
      return isConfirmed === true;
    },
    promptText: options =>
      showSheet<string>({
        ...options,
        renderContent: closeSheet => <PromptContent options={options} onClose={closeSheet} />,
      }),
    chooseOption: <Value,>(options: ChooseOptions<Value>) =>
      showSheet<Value>({
        ...options,
        renderContent: closeSheet => <ChooseContent options={options} onClose={closeSheet} />,
      }),
    async showMessage(texts) {
      await showSheet({
        ...texts,
        renderContent: closeSheet => <MessageContent onClose={closeSheet} />,
      });
    },
  };
}
