import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../../components/AppText.js";
import { Button } from "../../../components/Button.js";
import { FieldMessage } from "../../../components/FieldMessage.js";
import { OnboardingCard } from "../../../components/OnboardingCard.js";
import { COLORS } from "../../../constants/theme.js";
import { useDocumentUpload } from "../../../hooks/useDocumentUpload.js";
import { describeError } from "../../../utils/describeError.js";
import { getDocumentKey, sortDocumentKinds } from "../../../utils/documents.js";
import { DocumentSlot } from "./DocumentSlot.js";

export function DocumentsStep({ documents, vehicleType, isSubmitting, submitError, onSubmit }) {
  const { t } = useTranslation();
  const [hasTriedToSubmit, setHasTriedToSubmit] = useState(false);
  // Sorted once, so that a slot does not move when its photo is replaced.
  const [kinds] = useState(() => sortDocumentKinds(documents));
  const uploads = {
    id_card: useDocumentUpload("id_card"),
    vehicle_doc: useDocumentUpload("vehicle_doc"),
    selfie: useDocumentUpload("selfie"),
  };
  const slots = kinds.map((kind) => {
    const key = getDocumentKey(kind, vehicleType);
    return { kind, title: t(`${key}.title`), hint: t(`${key}.hint`), upload: uploads[kind] };
  });
  const isComplete = slots.every(({ upload }) => upload.state === "done");

  function describeMissingPhotos() {
    const titles = slots
      .filter(({ upload }) => upload.state !== "done" && upload.state !== "uploading")
      .map(({ title }) => title);
    if (titles.length === 0) return t("documents.stillUploading");
    return t("documents.missing", { count: titles.length, titles: titles.join(", ") });
  }

  function handleSubmit() {
    setHasTriedToSubmit(true);
    if (isComplete) onSubmit();
  }

  return (
    <OnboardingCard
      footer={
        <>
          {hasTriedToSubmit && !isComplete && <FieldMessage message={describeMissingPhotos()} />}
          {submitError && <FieldMessage message={describeError(submitError, t)} />}
          <Button
            label={t("application.submit")}
            variant={isComplete ? "primary" : "secondary"}
            isLoading={isSubmitting}
            onPress={handleSubmit}
          />
        </>
      }
    >
      <AppText color={COLORS.textMuted}>{t("documents.introduction")}</AppText>
      {slots.map((slot) => (
        <DocumentSlot key={slot.kind} {...slot} />
      ))}
    </OnboardingCard>
  );
}
