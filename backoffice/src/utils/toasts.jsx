import { SECOND_MS } from "@kolikry/domain";
import { notifications } from "@mantine/notifications";
import { mdiCheck, mdiExclamationThick } from "@mdi/js";
import { Icon } from "../components/Icon.jsx";

const ERROR_DURATION_MS = 8 * SECOND_MS;

export function showSuccessToast(message) {
  const icon = <Icon path={mdiCheck} size={16} />;
  notifications.show({ message, icon, color: "success", role: "status", withCloseButton: false });
}

export function showErrorToast(message) {
  const icon = <Icon path={mdiExclamationThick} size={16} />;
  notifications.show({
    message,
    icon,
    color: "danger",
    autoClose: ERROR_DURATION_MS,
    withCloseButton: false,
  });
}
