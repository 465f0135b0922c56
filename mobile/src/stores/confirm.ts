import { create } from 'zustand';

interface Question {
  title: string;
  detail: string;
  confirmTitle: string;
  cancelTitle?: string;
  danger?: boolean;
}

export const useQuestion = create<{ question?: Question; answer?: (yes: boolean) => void }>(
  () => ({})
);

/** Asks in a sheet, because `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().answer?.(false);
  return new Promise((resolve) =>
    useQuestion.setState({
      question,
      answer(yes) {
        useQuestion.setState({}, true);
        resolve(yes);
      },
    })
  );
}
