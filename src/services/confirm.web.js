import { create } from "zustand";

/** The open question, which `ConfirmDialog` draws, since `Alert.alert` does nothing in a browser. */
export const useQuestion = create(() => ({ question: null }));

export const confirm = (question) =>
  new Promise((resolve) => {
    useQuestion.getState().question?.answer(false);
    function answer(yes) {
      useQuestion.setState({ question: null });
      resolve(yes);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
