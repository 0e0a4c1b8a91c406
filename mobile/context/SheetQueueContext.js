import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useReducer,
  useRef,
} from "react";

const SheetQueueContext = createContext(null);

/** The queue lists `{id, isUrgent}` in request order. Its first sheet owns the native modal. */
function reduceQueue(queue, { type, id, isUrgent }) {
  const isQueued = queue.some((sheet) => sheet.id === id);
  if (type === "enqueue") return isQueued ? queue : [...queue, { id, isUrgent }];
  return isQueued ? queue.filter((sheet) => sheet.id !== id) : queue;
}

/** Serializes sheets, because iOS shows neither modal when one opens while another is closing. */
export function SheetQueueProvider({ children }) {
  const [queue, dispatch] = useReducer(reduceQueue, []);

  return <SheetQueueContext value={{ queue, dispatch }}>{children}</SheetQueueContext>;
}

/**
 * Queues a sheet while `isVisible`. Returns `isPresented`, which is true while the sheet may show,
 * and `dequeue`, which the sheet calls after its exit animation. While an `isUrgent` sheet is
 * queued, every other visible sheet receives `onClose`.
 */
export function useSheetQueue({ isVisible, isUrgent, onClose }) {
  const id = useId();
  const { queue, dispatch } = useContext(SheetQueueContext);
  const isOnScreenRef = useRef(false);
  const isPreempted = !isUrgent && queue.some((sheet) => sheet.isUrgent);
  const isRequested = isVisible && !isPreempted;
  const isPresented = isRequested && queue[0]?.id === id;

  const dequeue = useCallback(() => {
    isOnScreenRef.current = false;
    dispatch({ type: "dequeue", id });
  }, [dispatch, id]);

  useEffect(() => {
    if (isPresented) isOnScreenRef.current = true;
    else if (isRequested) dispatch({ type: "enqueue", id, isUrgent });
    // A sheet that never appeared has no exit animation to wait for.
    else if (!isOnScreenRef.current) dequeue();
  }, [isPresented, isRequested, id, isUrgent, dispatch, dequeue]);

  useEffect(() => dequeue, [dequeue]);

  useEffect(() => {
    if (isVisible && isPreempted) onClose?.();
  }, [isVisible, isPreempted, onClose]);

  return { isPresented, dequeue };
}
