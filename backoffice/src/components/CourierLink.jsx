import { Anchor, Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";

/** Links to the courier of a delivery or a withdrawal. `name` is null once the account is deleted. */
export function CourierLink({ courierId, name }) {
  const { t } = useTranslation();
  if (!name) {
    return (
      <Text span c="dimmed">
        {t("couriers.deleted")}
      </Text>
    );
  }
  return (
    <Anchor component={Link} to={`/couriers/${courierId}`} c="inherit" fw={700}>
      {name}
    </Anchor>
  );
}
