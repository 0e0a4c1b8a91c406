import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { DocumentRow } from "../../../components/DocumentRow.js";
import { RejectionNotice } from "../../../components/RejectionNotice.js";
import { RowGroup } from "../../../components/RowGroup.js";
import { StatusMessage } from "../../../components/StatusMessage.js";
import { ROUTES } from "../../../constants/routes.js";
import { useApplicationDraft } from "../../../hooks/useApplicationDraft.js";
import { sortDocuments } from "../../../utils/documents.js";

export function RejectedStatus({ courier }) {
  const { t } = useTranslation(undefined, { keyPrefix: "applicationStatus.rejected" });
  const navigation = useNavigation();
  const { draft } = useApplicationDraft();
  const refusedCount = courier.documents.filter(({ state }) => state === "refused").length;

  // A draft that exists at mount means that the app was killed during a correction.
  useEffect(() => {
    if (draft) navigation.navigate(ROUTES.application);
  }, [draft, navigation]);

  return (
    <>
      <StatusMessage
        icon="file-alert-outline"
        iconSize={72}
        tone="danger"
        title={t("title", { count: refusedCount })}
        message={t("message")}
      />
      <RejectionNotice />
      <RowGroup>
        {sortDocuments(courier.documents).map((document) => (
          <DocumentRow key={document.kind} document={document} vehicleType={courier.vehicleType} />
        ))}
      </RowGroup>
    </>
  );
}
