import { formatNationalNumber } from "@kolikry/domain";

/** Returns the default values of MobileMoneyFields. */
export function getMobileMoneyDefaults(courier) {
  return {
    momoOperator: courier.momoOperator ?? "",
    momoNumber: courier.momoNumber ? formatNationalNumber(courier.momoNumber) : "",
  };
}
