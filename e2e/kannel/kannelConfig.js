export const LOOPBACK_ADDRESS = "127.0.0.1";
export const KANNEL_USERNAME = "kolikry";
export const KANNEL_PASSWORD = "s3cret&+%word";

/** Returns a kannel.conf with a fake SMSC, in which every listener is bound to loopback. */
export function formatKannelConfig({ adminPort, smsboxPort, smscPort, sendSmsPort }) {
  return `
group = core
admin-interface = ${LOOPBACK_ADDRESS}
admin-port = ${adminPort}
admin-password = "${KANNEL_PASSWORD}"
smsbox-interface = ${LOOPBACK_ADDRESS}
smsbox-port = ${smsboxPort}

group = smsc
smsc = fake
our-host = ${LOOPBACK_ADDRESS}
port = ${smscPort}
connect-allow-ip = ${LOOPBACK_ADDRESS}

group = smsbox
bearerbox-host = ${LOOPBACK_ADDRESS}
sendsms-interface = ${LOOPBACK_ADDRESS}
sendsms-port = ${sendSmsPort}

group = sendsms-user
username = ${KANNEL_USERNAME}
password = "${KANNEL_PASSWORD}"
`;
}
