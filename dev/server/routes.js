import { parsePhoneNumber } from "@kolikry/domain";
import { ApiError } from "@kolikry/server/src/platform/errors.js";
import { createObjectSchema, PHONE_INPUT_SCHEMA } from "@kolikry/server/src/platform/schemas.js";
import ipaddr from "ipaddr.js";
import { renderInboxPage } from "./inboxPage.js";
import { COURIER_PHONES, MERCHANT_API_KEY, REVIEWERS } from "./logins.js";

const SMS_QUERY_SCHEMA = createObjectSchema({}, { phone: PHONE_INPUT_SCHEMA });

async function requireLoopbackClient(request) {
  if (ipaddr.process(request.socket.remoteAddress).range() !== "loopback") {
    throw new ApiError("forbidden", "Routes under /dev answer loopback clients only");
  }
}

export function registerDevRoutes(server, { smsGateway, mailer }) {
  server.addHook("onRequest", requireLoopbackClient);

  server.get("/dev/sms", { schema: { querystring: SMS_QUERY_SCHEMA } }, async (request) => {
    const { phone } = request.query;
    return {
      items: smsGateway.messages.filter(({ to }) => !phone || to === parsePhoneNumber(phone)),
    };
  });

  server.get("/dev/logins", async () => ({
    reviewers: REVIEWERS,
    merchantApiKey: MERCHANT_API_KEY,
    courierPhones: Object.values(COURIER_PHONES),
  }));

  server.get("/dev/inbox", (request, reply) => {
    const page = renderInboxPage({
      smsMessages: smsGateway.messages,
      mailMessages: mailer.messages,
    });
    return reply.type("text/html").send(page);
  });
}
