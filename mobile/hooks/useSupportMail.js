import { useServices } from "../context/ServicesContext.js";

export function useSupportMail() {
  const { config, supportMail } = useServices();
  return { supportEmail: config.supportEmail, composeMail: supportMail.composeMail };
}
