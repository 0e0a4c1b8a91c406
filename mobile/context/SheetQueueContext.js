import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useReducer,
  useRef,
} from "react";

// react-native-modal reports a modal as hidden just before iOS has dismissed its view controller.
const NATIVE_DISMISSAL_DELAY_MS = 100;

const SheetQueueContext = createContext(null);

/** `sheets` lists `{id, isUrgent}` in request order. The first one shows unless `isPaused`. */
function reduceQueue(queue, { type, id, isUrgent, wasOnScreen }) {
  const { sheets, isPaused } = queue;
  const isQueued = sheets.some((sheet) => sheet.id === id);

  if (type === "enqueue" && !isQueued) return { sheets: [...sheets, { id, isUrgent }], isPaused };
  if (type === "dequeue" && isQueued) {
    return { sheets: sheets.filter((sheet) => sheet.id !== id), isPaused: isPaused || wasOnScreen };
  }
  return type === "resume" ? { sheets, isPaused: false } : queue;
}

/** Serializes sheets, because iOS shows neither modal when one opens while another is closing. */
export function SheetQueueProvider({ children }) {
  const [queue, dispatch] = useReducer(reduceQueue, { sheets: [], isPaused: false });

  useEffect(() => {
    if (!queue.isPaused) return undefined;
    const timeoutId = setTimeout(() => dispatch({ type: "resume" }), NATIVE_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [queue.isPaused]);

  return <SheetQueueContext value={{ ...queue, dispatch }}>{children}</SheetQueueContext>;
}

/**
 * Queues a sheet while `isVisible`. Returns `isPresented`, which is true while the sheet may show,
 * and `dequeueSheet`, which the sheet calls after its exit animation. While an `isUrgent` sheet is
 * queued, every other visible sheet receives `onClose`.
 */
export function useSheetQueue({ isVisible, isUrgent, onClose }) {
  const id = useId();
  const { sheets, isPaused, dispatch } = useContext(SheetQueueContext);
  const isOnScreenRef = useRef(false);
  const isPreempted = !isUrgent && sheets.some((sheet) => sheet.isUrgent);
  const isRequested = isVisible && !isPreempted;
  const isPresented = isRequested && !isPaused && sheets[0]?.id === id;

  const dequeueSheet = useCallback(() => {
    dispatch({ type: "dequeue", id, wasOnScreen: isOnScreenRef.current });
    isOnScreenRef.current = false;
  }, [dispatch, id]);

  useEffect(() => {
    if (isPresented) isOnScreenRef.current = true;
    else if (isRequested) dispatch({ type: "enqueue", id, isUrgent });
    // A sheet that never appeared has no exit animation to wait for.
    else if (!isOnScreenRef.current) dequeueSheet();
  }, [isPresented, isRequested, id, isUrgent, dispatch, dequeueSheet]);

  useEffect(() => dequeueSheet, [dequeueSheet]);

  useEffect(() => {
    if (isVisible && isPreempted) onClose?.();
  }, [isVisible, isPreempted, onClose]);

  return { isPresented, dequeueSheet };
}
