import { useTranslation } from "react-i18next";
import { Header } from "../../../components/Header.js";
import { Screen } from "../../../components/Screen.js";
import { Skeleton } from "../../../components/Skeleton.js";
import { SkeletonRows } from "../../../components/SkeletonRows.js";
import { RADII, SIZES } from "../../../constants/theme.js";

const CHART_HEIGHT = 160;

export function WalletSkeleton() {
  const { t } = useTranslation();

  return (
    <Screen
      header={
        <Header title={t("wallet.title")}>
          <Skeleton width="35%" isOnDark />
          <Skeleton width="65%" height={42} radius={RADII.tile} isOnDark />
          <Skeleton height={SIZES.touchTarget} radius={RADII.tile} isOnDark />
        </Header>
      }
    >
      <Skeleton height={CHART_HEIGHT} radius={RADII.card} />
      <SkeletonRows />
    </Screen>
  );
}
