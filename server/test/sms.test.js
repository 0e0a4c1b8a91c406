import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { LOCALES } from "@kolikry/domain";
import { SMS_TEMPLATES } from "../src/sms/templates.js";

// Up to 160 characters of the basic table of GSM 03.38.
const SINGLE_GSM_MESSAGE =
  /^[A-Za-z0-9 \n\r@£$¥èéùìòÇØøÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ!"#¤%&'()*+,\-./:;<=>?¡ÄÖÑÜ§¿äöñüà]{1,160}$/;

describe("SMS_TEMPLATES", () => {
  for (const locale of LOCALES) {
    const { formatSignInCode, ...fixedTexts } = SMS_TEMPLATES[locale];
    const texts = { signInCode: formatSignInCode("123456", 10), ...fixedTexts };

    for (const [name, text] of Object.entries(texts)) {
      it(`fits ${locale}.${name} in one SMS of the GSM alphabet`, () => {
        assert.match(text, SINGLE_GSM_MESSAGE);
      });
    }
  }

  it("has the same templates in French and English", () => {
    assert.deepEqual(Object.keys(SMS_TEMPLATES.fr), Object.keys(SMS_TEMPLATES.en));
  });
});
