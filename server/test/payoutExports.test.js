import assert from "node:assert/strict";
import { beforeEach, describe, it } from "node:test";
import { formatShortId } from "@kolikry/domain";
import {
  countOutcomes,
  expectRefusal,
  expectSuccess,
  sendInParallel,
} from "./support/apiClient.js";
import { listAuditActions, listIds } from "./support/backofficeLists.js";
import {
  claimWithdrawal,
  createWithdrawal,
  settleWithdrawal,
} from "./support/operationsFixtures.js";
import { createAdministrator } from "./support/reviewerFixtures.js";
import { setUpTestServer } from "./support/setUpTestServer.js";

const testServer = setUpTestServer();
let reviewer;

beforeEach(async () => {
  reviewer = await createAdministrator(testServer);
});

async function createClaim(options) {
  const { id } = await createWithdrawal(testServer, options);
  return claimWithdrawal(testServer, id, { reviewer });
}

function postExport(withdrawals, { api } = reviewer) {
  return api.post("/admin/withdrawal-exports", { withdrawalIds: withdrawals.map(({ id }) => id) });
}

function getFile(exportId, { api } = reviewer) {
  return api.get(`/admin/withdrawal-exports/${exportId}/file`);
}

async function downloadCsv(exportId) {
  return (await expectSuccess(getFile(exportId))).toString();
}

function listShortIds(csv) {
  return csv.match(/(?<=#)\w+/g);
}

async function reassignToColleague({ id }) {
  const colleague = await createAdministrator(testServer);
  const body = { claimantId: colleague.id, expectedClaimantId: reviewer.id };
  await expectSuccess(colleague.api.post(`/admin/withdrawals/${id}/reassign`, body));
  return colleague;
}

describe("an export", () => {
  it("takes the reviewer's own claims only", async () => {
    const ownClaim = await createClaim();
    const otherClaim = await claimWithdrawal(testServer, (await createWithdrawal(testServer)).id);
    const unclaimed = await createWithdrawal(testServer);

    const { withdrawalIds } = await expectSuccess(postExport([ownClaim, otherClaim, unclaimed]));

    assert.deepEqual(withdrawalIds, [ownClaim.id]);
  });

  it("takes a withdrawal once when several are requested at once", async () => {
    const claim = await createClaim();

    const responses = await sendInParallel(4, () => postExport([claim]));

    assert.deepEqual(countOutcomes(responses), { success: 1, nothing_to_export: 3 });
  });

  it("is listed by a search for its short ID", async () => {
    const [exportedClaim] = await sendInParallel(2, () => createClaim());
    const { id } = await expectSuccess(postExport([exportedClaim]));

    const withdrawalIds = await listIds(reviewer, "/admin/withdrawals", {
      search: formatShortId(id),
    });

    assert.deepEqual(withdrawalIds, [exportedClaim.id]);
  });

  it("leaves out a reassigned withdrawal", async () => {
    const claim = await createClaim();
    const colleague = await reassignToColleague(claim);

    await expectRefusal(postExport([claim], colleague), "nothing_to_export");
  });

  it("labels its withdrawals as possibly paid", async () => {
    await expectSuccess(postExport([await createClaim()]));

    const { items } = await expectSuccess(reviewer.api.get("/admin/withdrawals"));

    assert.deepEqual(items[0].flags, ["may_already_be_paid"]);
  });

  it("can be found and downloaded after its response was lost", async () => {
    const claim = await createClaim();
    await postExport([claim]);

    const { openExports } = await expectSuccess(reviewer.api.get("/admin/withdrawals/summary"));

    assert.deepEqual(listShortIds(await downloadCsv(openExports[0].id)), [formatShortId(claim.id)]);
  });

  it("no longer has the rows that were settled or reassigned since", async () => {
    const [paid, reassigned, remaining] = await sendInParallel(3, () => createClaim());
    const { id } = await expectSuccess(postExport([paid, reassigned, remaining]));

    await settleWithdrawal(testServer, paid.id, { reviewer });
    await reassignToColleague(reassigned);

    assert.deepEqual(listShortIds(await downloadCsv(id)), [formatShortId(remaining.id)]);
  });

  it("cannot be downloaded by the reviewer who takes over one of its rows", async () => {
    const claim = await createClaim();
    const { id } = await expectSuccess(postExport([claim]));
    const colleague = await reassignToColleague(claim);

    await expectRefusal(getFile(id, colleague), "nothing_to_export");
  });

  it("is audited, like its download", async () => {
    const claim = await createClaim();

    await downloadCsv((await expectSuccess(postExport([claim]))).id);

    assert.deepEqual(await listAuditActions(testServer, claim.id), [
      "withdrawal_claimed",
      "withdrawal_downloaded",
      "withdrawal_exported",
    ]);
  });
});

describe("the CSV file", () => {
  async function exportCsv(claim) {
    return downloadCsv((await expectSuccess(postExport([claim]))).id);
  }

  it("has the byte order mark, semicolons and text cells that French Excel needs", async () => {
    const courierValues = { fullName: 'Aïssatou "Bébé"; Barry' };
    const claim = await createClaim({ courierValues, amountGnf: 85_000, number: "+224611001877" });

    assert.equal(
      await exportCsv(claim),
      '\ufeff"Référence";"Livreur";"Opérateur";"Numéro";"Montant (GNF)";"Alerte"\r\n' +
        `"#${formatShortId(claim.id)}";"Aïssatou ""Bébé""; Barry";"Orange Money";"611 00 18 77";85000;"Nouveau numéro"\r\n`,
    );
  });

  for (const fullName of ["=1+1", "+Bah", "-Bah", "@Bah", "12/03"]) {
    it(`keeps the name ${fullName} as text`, async () => {
      const csv = await exportCsv(await createClaim({ courierValues: { fullName } }));

      const [, record] = csv.split("\r\n");
      assert.equal(record.split(";")[1], `"'${fullName}"`);
    });
  }
});
