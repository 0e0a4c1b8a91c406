import { useErrorMessage } from "../hooks/useErrorMessage.js";
import { Notice } from "./Notice.jsx";

export function ErrorNotice({ error }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Notice tone="danger" role="alert">
      {getErrorMessage(error)}
    </Notice>
  );
}
