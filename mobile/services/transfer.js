import { MINUTE_MS } from "@kolikry/domain";
import { AppError } from "./errors.js";
import { createTimer } from "./timer.js";

// Progress counts the bytes handed to the system, whose buffer can take a minute to drain on 2G.
export const UPLOAD_STALL_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * Tracks one upload and reports `{progress, error}` to `onChange`. `signal` aborts when
 * `endTransfer` is called or the upload stalls, and nothing is reported after that.
 */
export function startTransfer(onChange) {
  const controller = new AbortController();
  const { signal } = controller;
  const stallTimer = createTimer();

  function endTransfer(error = null) {
    if (signal.aborted) return;
    stallTimer.stopTimer();
    controller.abort();
    onChange({ progress: 0, error });
  }

  function handleStall() {
    endTransfer(new AppError("timeout", `No upload progress for ${UPLOAD_STALL_TIMEOUT_MS} ms.`));
  }

  function onProgress(progress) {
    if (signal.aborted) return;
    stallTimer.startTimer(UPLOAD_STALL_TIMEOUT_MS, handleStall);
    onChange({ progress, error: null });
  }

  onProgress(0);
  return { signal, onProgress, endTransfer };
}
