import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

interface FeedbackState {
  question: OpenQuestion | null;
  /** The mounted places that can show feedback, oldest first. */
  hosts: string[];
  notice: { id: number; text: string } | null;
}

export const useFeedbackStore = create<FeedbackState>(() => ({ question: null, notice: null, hosts: [] }));

/** Opens the confirm dialog. Dismissing it, or asking something else, answers no. */
export function askToConfirm(question: Question): Promise<boolean> {
  useFeedbackStore.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useFeedbackStore.setState({ question: null });
      resolve(confirmed);
    };
    useFeedbackStore.setState({ question: { ...question, answer } });
  });
}

export function showNotice(text: string): void {
  useFeedbackStore.setState(({ notice }) => ({ notice: { id: (notice?.id ?? 0) + 1, text } }));
}

export const dismissNotice = (): void => useFeedbackStore.setState({ notice: null });

export function addFeedbackHost(id: string): () => void {
  useFeedbackStore.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useFeedbackStore.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}
