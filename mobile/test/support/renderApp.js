import App from "../../App.js";
import { renderRoot } from "./renderRoot.js";

/** Renders the whole app. Takes the options of `startServices`. */
export function renderApp(options) {
  return renderRoot((services) => <App services={services} />, options);
}
