import { isApplicationEditable } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button.js";
import { Header } from "../../components/Header.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { ROUTES } from "../../constants/routes.js";
import { useCourier } from "../../hooks/useCourier.js";
import { sortDocuments } from "../../utils/documents.js";
import { DocumentCard } from "./components/DocumentCard.js";

export function DocumentsScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, documents, vehicleType } = useCourier().data;

  return (
    <Screen
      header={<Header title={t("documents.title")} onBack={navigation.goBack} />}
      footer={
        isApplicationEditable(status) && (
          <Button
            label={t("applicationStatus.rejected.action")}
            onPress={() => navigation.navigate(ROUTES.application)}
          />
        )
      }
    >
      {sortDocuments(documents).map((document) => (
        <DocumentCard key={document.id} document={document} vehicleType={vehicleType} />
      ))}
      <Notice tone="neutral" icon="lock-outline" message={t("documents.privacy")} />
    </Screen>
  );
}
