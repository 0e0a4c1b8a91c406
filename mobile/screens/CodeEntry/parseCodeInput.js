import { CODE_LENGTH } from "@kolikry/domain";

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/**
 * Returns the digits that the code field holds after its content changed from `previousCode` to
 * `text`. A pasted code, alone or within its SMS, replaces the digits typed before it.
 */
export function parseCodeInput(text, previousCode) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  return WHOLE_CODE.exec(insertedText)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
