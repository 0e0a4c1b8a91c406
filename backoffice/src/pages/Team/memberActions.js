import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiAccountOutline,
  mdiEmailFastOutline,
  mdiShieldAccountOutline,
} from "@mdi/js";
import { api } from "../../api/client.js";

/** `name` is the action's key under `team.actions` in the catalogues. */
export const MEMBER_ACTIONS = [
  {
    name: "resend",
    icon: mdiEmailFastOutline,
    isAvailable: ({ status }) => status === "invited",
    sendRequest: (id, locale) => api.post(`/admin/reviewers/${id}/invitation`, { locale }),
  },
  {
    name: "promote",
    icon: mdiShieldAccountOutline,
    isAvailable: ({ status, role }) => status !== "disabled" && role === "reviewer",
    sendRequest: (id) => api.put(`/admin/reviewers/${id}/role`, { role: "administrator" }),
  },
  {
    name: "demote",
    icon: mdiAccountOutline,
    isAvailable: ({ status, role }) => status !== "disabled" && role === "administrator",
    sendRequest: (id) => api.put(`/admin/reviewers/${id}/role`, { role: "reviewer" }),
  },
  {
    name: "enable",
    icon: mdiAccountCheckOutline,
    isAvailable: ({ status }) => status === "disabled",
    sendRequest: (id) => api.post(`/admin/reviewers/${id}/enable`),
  },
  {
    name: "disable",
    icon: mdiAccountOffOutline,
    isDanger: true,
    isAvailable: ({ status }) => status !== "disabled",
    sendRequest: (id) => api.post(`/admin/reviewers/${id}/disable`),
  },
];
