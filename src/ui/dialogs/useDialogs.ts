import { createContext, type ReactNode, useContext } from 'react';
import type { Option } from '../ChoiceRows';
import type { KeyboardKind } from '../TextField';

export interface DialogTexts {
  title: string;
  message?: string;
}

export interface ConfirmOptions extends DialogTexts {
  confirmLabel: string;
}

export interface PromptOptions extends ConfirmOptions {
  label: string;
  initialValue?: string;
  keyboard?: KeyboardKind;
  isMultiline?: boolean;
  /** Returns the error to show for value, or undefined to accept it. Blank text is never accepted. */
  validateText?: (value: string) => string | undefined;
}

export interface ChooseOptions<Value> extends DialogTexts {
  options: readonly Option<Value>[];
  selectedValue?: Value | null;
}

export interface SheetOptions<Result> extends DialogTexts {
  renderContent: (closeSheet: (result: Result | null) => void) => ReactNode;
}

/** Each dialog is a bottom sheet. Dismissing it resolves to false or null. */
export interface Dialogs {
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  promptText(options: PromptOptions): Promise<string | null>;
  chooseOption<const Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  showMessage(texts: DialogTexts): Promise<void>;
  showSheet<Result>(options: SheetOptions<Result>): Promise<Result | null>;
  /** Shows a short confirmation, such as "Copied". */
  showToast(text: string): void;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires an enclosing DialogProvider');
  return dialogs;
}
