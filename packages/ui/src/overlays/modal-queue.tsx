import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
} from "react";

/** Appends a modal to the queue, and returns the function that removes it. */
type EnqueueModal = (id: string) => () => void;

const EnqueueContext = createContext<EnqueueModal | null>(null);
const FirstModalIdContext = createContext<string | undefined>(undefined);

export function ModalQueueProvider({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<{ id: string }[]>([]);
  const enqueueModal = useCallback<EnqueueModal>((id) => {
    const entry = { id };
    setEntries((current) => [...current, entry]);
    return () => setEntries((current) => current.filter((other) => other !== entry));
  }, []);
  return (
    <EnqueueContext value={enqueueModal}>
      <FirstModalIdContext value={entries[0]?.id}>{children}</FirstModalIdContext>
    </EnqueueContext>
  );
}

/**
 * True while `isRequested`, once every earlier modal has closed and its `exitDurationMs` has
 * passed. iOS drops a modal that is presented while another is on screen, and reports no error.
 */
export function useModalQueue(isRequested: boolean, exitDurationMs: number): boolean {
  const id = useId();
  const enqueueModal = use(EnqueueContext);
  if (!enqueueModal) {
    throw new Error("useModalQueue requires a UiProvider ancestor");
  }
  useLayoutEffect(() => {
    if (!isRequested) {
      return undefined;
    }
    const dequeueModal = enqueueModal(id);
    // A timer, because a Modal that unmounts never calls `onDismiss`.
    return exitDurationMs > 0 ? () => void setTimeout(dequeueModal, exitDurationMs) : dequeueModal;
  }, [enqueueModal, exitDurationMs, id, isRequested]);
  return use(FirstModalIdContext) === id && isRequested;
}
