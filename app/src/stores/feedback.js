import { create } from "zustand";

export const useFeedback = create(() => ({ message: null, question: null }));

/** Shows a sentence in the snackbar. */
export function showMessage(text) {
  useFeedback.setState({ message: text });
}

export function showFailure(error) {
  // A plan limit opens the Paywall, which does the explaining.
  if (error.status !== 402) showMessage(error.message);
}

export function dismissMessage() {
  useFeedback.setState({ message: null });
}

/**
 * Asks `{title, message, confirmLabel, cancelLabel?, destructive?}` in a
 * dialog, and resolves to whether the user agreed.
 */
export function askToConfirm(question) {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed) {
      useFeedback.setState({ question: null });
      resolve(agreed);
    }
    useFeedback.setState({ question: { ...question, answer } });
  });
}
