import { StyleSheet } from "react-native";
import { Card } from "../../../components/Card.js";
import { DocumentPhoto } from "../../../components/DocumentPhoto.js";
import { DocumentRow } from "../../../components/DocumentRow.js";
import { SPACING } from "../../../constants/theme.js";
import { useDocumentImage } from "../../../hooks/useDocumentImage.js";

export function DocumentCard({ document, vehicleType }) {
  const source = useDocumentImage(document);

  return (
    <Card style={styles.card}>
      <DocumentRow document={document} vehicleType={vehicleType} />
      <DocumentPhoto
        kind={document.kind}
        source={source}
        resizeMode="contain"
        style={styles.photo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, paddingTop: SPACING.xxs },
  photo: { height: 108, margin: SPACING.row, marginTop: 0 },
});
