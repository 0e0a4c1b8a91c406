export const BACKOFFICE_PATH = "/backoffice";

/** Returns the public address of the back-office page at `pagePath`, which starts with a slash. */
export function createBackofficeUrl({ publicUrl }, pagePath) {
  return new URL(`${BACKOFFICE_PATH}${pagePath}`, publicUrl).href;
}
