import {
  APPLICATION_ALERT_DELAY_MS,
  formatShortId,
  HOUR_MS,
  WITHDRAWAL_ALERT_DELAY_MS,
} from "@kolikry/domain";
import { createBackofficeUrl } from "../reviewers/backofficeUrl.js";

const TIME_FORMAT = new Intl.DateTimeFormat("fr-FR", {
  dateStyle: "long",
  timeStyle: "short",
  timeZone: "Africa/Conakry",
});

// In descending order of urgency.
const SECTIONS = [
  {
    kind: "problem_after_pickup",
    title: "Problèmes après récupération du colis",
    startLabel: "signalé le",
    pathPrefix: "/deliveries/",
  },
  {
    kind: "delivery_stalled",
    title: "Livraisons à l’arrêt",
    startLabel: "acceptée le",
    pathPrefix: "/deliveries/",
  },
  {
    kind: "withdrawal_waiting",
    title: `Retraits en attente depuis ${WITHDRAWAL_ALERT_DELAY_MS / HOUR_MS} h`,
    startLabel: "demandé le",
    pathPrefix: "/withdrawals?search=",
  },
  {
    kind: "application_waiting",
    title: `Dossiers en attente depuis ${APPLICATION_ALERT_DELAY_MS / HOUR_MS} h`,
    startLabel: "envoyé le",
    pathPrefix: "/applications/",
  },
];

function formatSection(config, { title, startLabel, pathPrefix }, alerts) {
  const lines = alerts.flatMap(({ subjectId, startedAt }) => [
    `- ${formatShortId(subjectId)}, ${startLabel} ${TIME_FORMAT.format(new Date(startedAt))}`,
    `  ${createBackofficeUrl(config, `${pathPrefix}${subjectId}`)}`,
  ]);
  return [`${title} (${alerts.length})`, ...lines].join("\n");
}

/** Returns `{subject, text}`. Account deletion cannot erase sent mail, so it holds IDs only. */
export function formatAlertMail(config, alerts) {
  const sections = SECTIONS.flatMap((section) => {
    const sectionAlerts = alerts.filter(({ kind }) => kind === section.kind);
    return sectionAlerts.length > 0 ? formatSection(config, section, sectionAlerts) : [];
  });
  const subject = `[Kolikry] ${alerts.length} ${alerts.length > 1 ? "alertes" : "alerte"} à traiter`;
  return { subject, text: sections.join("\n\n") };
}
