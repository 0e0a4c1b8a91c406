import { buildDraftCourier } from "../support/fixtures.js";
import { flushPromises, startServices } from "../support/startServices.js";

jest.useFakeTimers();

const startApplication = () => startServices({ courier: buildDraftCourier() });

test("the form is restored as typed after the app was killed", async () => {
  const { services, relaunchServices } = await startApplication();
  const draft = { values: { fullName: "Mamadou", momoNumber: "622 1" }, stepIndex: 2 };
  services.application.saveDraft(draft);
  await flushPromises();

  expect((await relaunchServices()).application.getDraft()).toEqual(draft);
});

test("the stored form is erased by a submission whose response is lost", async () => {
  const { server, services } = await startApplication();
  services.application.saveDraft({ values: { fullName: "Mamadou" }, stepIndex: 2 });
  server.loseResponses("POST /courier/submit");

  await expect(services.application.submitApplication({})).rejects.toMatchObject({
    code: "timeout",
  });
  await flushPromises();

  expect(services.application.getDraft()).toBeNull();
});
