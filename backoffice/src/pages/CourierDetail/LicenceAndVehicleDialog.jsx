import { isPlateRequired, VEHICLE_TYPES } from "@kolikry/domain";
import { NativeSelect, SimpleGrid, Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { useTranslation } from "react-i18next";
import { api } from "../../api/client.js";
import { ConfirmDialog } from "../../components/ConfirmDialog.jsx";
import { useCourierAction } from "./useCourierAction.js";

export function LicenceAndVehicleDialog({ courier, onClose }) {
  const { t } = useTranslation();
  const { id, vehicleType, plate, licenceNumber, licenceExpiry } = courier;
  const form = useForm({
    initialValues: { vehicleType, plate: plate ?? "", licenceNumber, licenceExpiry },
  });

  // Unchanged fields are left out, so that they cannot undo a colleague's edit.
  function saveChanges(values) {
    const changes = Object.entries(values).filter(([field]) => form.isDirty(field));
    return api.put(`/admin/couriers/${id}`, Object.fromEntries(changes));
  }

  function getFieldProps(field) {
    return { label: t(`couriers.fields.${field}`), ...form.getInputProps(field) };
  }

  const dialogProps = useCourierAction("update", saveChanges, { courier, onClose, form });
  const vehicleOptions = VEHICLE_TYPES.map((value) => ({
    value,
    label: t(`couriers.vehicles.${value}`),
  }));

  return (
    <ConfirmDialog {...dialogProps}>
      <Text c="dimmed">{t("couriers.update.description")}</Text>
      <SimpleGrid cols={2}>
        <TextInput data-autofocus {...getFieldProps("licenceNumber")} />
        <TextInput type="date" {...getFieldProps("licenceExpiry")} />
        <NativeSelect data={vehicleOptions} {...getFieldProps("vehicleType")} />
        {isPlateRequired(form.values.vehicleType) && <TextInput {...getFieldProps("plate")} />}
      </SimpleGrid>
    </ConfirmDialog>
  );
}
