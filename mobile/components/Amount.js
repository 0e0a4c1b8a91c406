import { formatAmount, formatSignedAmount } from "@kolikry/domain";
import { AppText } from "./AppText.js";

const CURRENCY_SUFFIX = "\u00a0GNF";

export function Amount({
  amountGnf,
  variant = "bodyBold",
  color,
  isSigned = false,
  hasCurrency = true,
  ...textProps
}) {
  return (
    <AppText variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit {...textProps}>
      {isSigned ? formatSignedAmount(amountGnf) : formatAmount(amountGnf)}
      {hasCurrency && (
        <AppText variant={variant === "amount" ? "unitLarge" : "unit"} color={color}>
          {CURRENCY_SUFFIX}
        </AppText>
      )}
    </AppText>
  );
}
