import { useState } from "react";
import { useServices } from "../context/ServicesContext.js";

/** `draft` is the stored `{values, stepIndex}` at mount, or null. Saving does not re-render. */
export function useApplicationDraft() {
  const { application } = useServices();
  const [draft] = useState(application.getDraft);
  return { draft, saveDraft: application.saveDraft };
}
