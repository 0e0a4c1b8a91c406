/** Keeps the mail composer of the fake `device` open until the returned function is called. */
export function keepComposerOpen(device) {
  let closeComposer;
  const result = new Promise((resolve) => (closeComposer = () => resolve(true)));
  device.mail.composeMail = jest.fn(() => result);
  return closeComposer;
}
