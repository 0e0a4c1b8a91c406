import { validateApplication } from "@kolikry/domain";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useApplicationDraft } from "../../../hooks/useApplicationDraft.js";
import { useSubmitApplication } from "../../../hooks/useSubmitApplication.js";
import { useUpdateCourier } from "../../../hooks/useUpdateCourier.js";
import {
  findInvalidStepIndex,
  getDefaultValues,
  getFieldErrorKey,
  getInitialStepIndex,
  STEPS,
  toRequestFields,
} from "../applicationForm.js";

/** Returns the error codes of the server's `refusal`, by field name. */
function getRefusedFields(refusal) {
  return refusal.code === "licence_expired"
    ? { licenceExpiry: refusal.code }
    : (refusal.fields ?? {});
}

export function useApplicationForm(courier) {
  const { draft, saveDraft } = useApplicationDraft();
  const { mutate: updateCourier } = useUpdateCourier();
  const submission = useSubmitApplication();
  const form = useForm({ defaultValues: draft?.values ?? getDefaultValues(courier) });
  const [stepIndex, setStepIndex] = useState(draft?.stepIndex ?? getInitialStepIndex(courier));

  // Android can kill the app at any time while the camera is open, so every change is stored.
  useEffect(() => {
    const storeDraft = () => saveDraft({ values: form.getValues(), stepIndex });
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [form, saveDraft, stepIndex]);

  function openStep(index) {
    // Clears the submitted state, under which the new step would validate on every keystroke.
    form.reset(form.getValues());
    submission.reset();
    setStepIndex(index);
  }

  /** Opens the first step that has one of `errors` and shows them. Returns false if none has. */
  function showFieldErrors(errors) {
    const invalidStepIndex = findInvalidStepIndex(errors);
    if (invalidStepIndex === -1) return false;
    openStep(invalidStepIndex);
    for (const field of STEPS[invalidStepIndex].fields.filter((name) => errors[name])) {
      form.setError(field, { message: getFieldErrorKey(field, errors[field]) });
    }
    return true;
  }

  const openNextStep = form.handleSubmit((values) => {
    // The server's copy outlives a sign-out. A failure is harmless: submitting sends every field.
    updateCourier(toRequestFields(values));
    openStep(stepIndex + 1);
  });

  function submitApplication() {
    const values = form.getValues();
    if (showFieldErrors(validateApplication(values, Date.now()))) return;
    submission.mutate(toRequestFields(values), {
      onError: (refusal) => showFieldErrors(getRefusedFields(refusal)),
    });
  }

  return {
    form,
    stepIndex,
    isSubmitting: submission.isPending,
    submitError: submission.error,
    openNextStep,
    openPreviousStep: () => openStep(stepIndex - 1),
    submitApplication,
  };
}
