import { formatPhoneNumber } from "@kolikry/domain";
import { Anchor } from "@mantine/core";
import { mdiAccountMultipleOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { Link } from "react-router";
import { Notice } from "./Notice.jsx";

export function DuplicateNotice({ duplicates }) {
  const { t } = useTranslation();
  if (duplicates.length === 0) return null;
  return (
    <Notice tone="danger" icon={mdiAccountMultipleOutline}>
      {duplicates.map(({ field, id, fullName, phone, status }) => (
        <div key={`${field} ${id}`}>
          {t(`couriers.duplicates.${field}`)}{" "}
          <Anchor
            component={Link}
            to={`/couriers/${id}`}
            target="_blank"
            inherit
            c="inherit"
            underline="always"
          >
            {fullName ?? formatPhoneNumber(phone)}
          </Anchor>{" "}
          ({t(`couriers.statuses.${status}`)})
        </div>
      ))}
    </Notice>
  );
}
