import { formatGnf, formatPhoneNumber, isDeliveryActive } from "@kolikry/domain";
import { Anchor, Box, Divider, Group, Paper, SimpleGrid, Stack, Text } from "@mantine/core";
import { mdiMapMarkerOutline, mdiMotorbike, mdiStorefrontOutline } from "@mdi/js";
import { useTranslation } from "react-i18next";
import { CourierLink } from "../../components/CourierLink.jsx";
import { IconTile } from "../../components/IconTile.jsx";
import { LabeledValue } from "../../components/LabeledValue.jsx";
import { useFormatters } from "../../hooks/useFormatters.js";
import { formatDistance, MISSING_VALUE } from "../../utils/details.js";

function Contact({ icon, label, name, detail, phone }) {
  return (
    <Group gap="sm" wrap="nowrap">
      <IconTile icon={icon} size={44} />
      <Box flex={1} miw={0}>
        <LabeledValue label={label}>{name}</LabeledValue>
        <Text size="sm" c="dimmed">
          {detail}
        </Text>
      </Box>
      {phone && <Anchor href={`tel:${phone}`}>{formatPhoneNumber(phone)}</Anchor>}
    </Group>
  );
}

function CourierContact({
  delivery: { state, courierId, courierName, courierPhone, courierLastSeenAt },
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Contact
      icon={mdiMotorbike}
      label={t("deliveries.columns.courier")}
      name={
        courierId ? (
          <CourierLink courierId={courierId} name={courierName} />
        ) : (
          t("deliveries.noCourier")
        )
      }
      detail={
        isDeliveryActive(state) &&
        t("couriers.lastSeenAt", { date: formatDateTime(courierLastSeenAt) })
      }
      phone={courierPhone}
    />
  );
}

export function DeliverySummary({ delivery }) {
  const { t } = useTranslation();
  const valuesByField = {
    earning: formatGnf(delivery.earningGnf),
    distance: formatDistance(delivery.tripMeters, t),
    orderReference: delivery.orderReference,
    parcel: delivery.parcelDescription,
    externalId: delivery.externalId,
  };
  return (
    <Stack>
      <Paper>
        <Contact
          icon={mdiStorefrontOutline}
          label={t("deliveries.fields.pickup")}
          name={delivery.merchantName}
          detail={delivery.pickupAddress}
          phone={delivery.merchantPhone}
        />
        <Divider my="sm" color="var(--kolikry-border)" />
        <Contact
          icon={mdiMapMarkerOutline}
          label={t("deliveries.fields.dropOff")}
          name={delivery.customerName}
          detail={delivery.dropAddress}
          phone={delivery.customerPhone}
        />
        <Divider my="sm" color="var(--kolikry-border)" />
        <CourierContact delivery={delivery} />
      </Paper>
      <Paper>
        <SimpleGrid cols={3}>
          {Object.entries(valuesByField).map(([field, value]) => (
            <LabeledValue key={field} label={t(`deliveries.fields.${field}`)}>
              {value ?? MISSING_VALUE}
            </LabeledValue>
          ))}
        </SimpleGrid>
      </Paper>
    </Stack>
  );
}
