import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
  isDestructive?: boolean;
  /** A name that must be typed first, for what cannot be undone. */
  typedName?: string;
}

export const useQuestion = create<(Question & { answer(isYes: boolean): void }) | null>(() => null);

/** Asks in a sheet, since `Alert.alert` does nothing in a browser. Close any other sheet first. */
export function ask(question: Question): Promise<boolean> {
  useQuestion.getState()?.answer(false);
  return new Promise((resolve) => {
    function answer(isYes: boolean) {
      useQuestion.setState(null, true);
      resolve(isYes);
    }
    useQuestion.setState({ ...question, answer }, true);
  });
}
