import { formatGnf } from "@kolikry/domain";
import { listInconsistentWallets } from "./queries.js";

function formatDifference({ courierId, balanceGnf, ledgerBalanceGnf }) {
  return `- Livreur ${courierId} : solde ${formatGnf(balanceGnf)}, transactions ${formatGnf(ledgerBalanceGnf)}`;
}

/** Compares every wallet with its transactions, and mails operations when any differs. */
export async function reconcileWallets({ config, database, mailer, logger }) {
  const wallets = await listInconsistentWallets(database);
  if (wallets.length === 0) return;
  logger.error({ wallets }, "wallets differ from their transactions");
  await mailer.sendMail({
    to: config.alertEmail,
    subject: `[Kolikry] Écart comptable (portefeuilles : ${wallets.length})`,
    text: [
      "Le solde, le total des gains ou le nombre de courses de ces portefeuilles diffère de leurs transactions.",
      "Ne payez pas leurs retraits avant une vérification par l’équipe technique.",
      "",
      ...wallets.map(formatDifference),
    ].join("\n"),
  });
}
