import { createStackNavigator } from "@react-navigation/stack";
import { ROUTES } from "../constants/routes.js";
import { useActiveDelivery } from "../hooks/useActiveDelivery.js";
import { useCourier } from "../hooks/useCourier.js";
import { useDeliveryOutcome } from "../hooks/useDeliveryOutcome.js";
import { useHardwareBack } from "../hooks/useHardwareBack.js";
import { AccountScreen } from "../screens/Account/index.js";
import { ActiveDeliveryScreen } from "../screens/ActiveDelivery/index.js";
import { ApplicationScreen } from "../screens/Application/index.js";
import { ApplicationStatusScreen } from "../screens/ApplicationStatus/index.js";
import { CompletionScreen } from "../screens/Completion/index.js";
import { DeliveryDetailScreen } from "../screens/DeliveryDetail/index.js";
import { DocumentsScreen } from "../screens/Documents/index.js";
import { MobileMoneyScreen } from "../screens/MobileMoney/index.js";
import { OfferSheet } from "../screens/Offer/index.js";
import { PersonalDataScreen } from "../screens/PersonalData/index.js";
import { WithdrawScreen } from "../screens/Withdraw/index.js";
import { WithdrawalDetailScreen } from "../screens/WithdrawalDetail/index.js";
import { getCourierRoutes } from "./getCourierRoutes.js";
import { TabNavigator } from "./TabNavigator.js";
import { useStackOptions } from "./useStackOptions.js";

const Stack = createStackNavigator();

/** The active delivery is alone in the stack, where Android's back button would close the app. */
function ActiveDeliveryRoute() {
  useHardwareBack(() => true);
  return <ActiveDeliveryScreen />;
}

// A screen that the courier's state replaces has lost its data, so it cannot animate out.
const NO_TRANSITION = { animation: "none" };

const SCREENS = {
  [ROUTES.application]: { component: ApplicationScreen, options: { gestureEnabled: false } },
  [ROUTES.applicationStatus]: { component: ApplicationStatusScreen },
  [ROUTES.account]: { component: AccountScreen },
  [ROUTES.tabs]: { component: TabNavigator, options: NO_TRANSITION },
  [ROUTES.withdraw]: { component: WithdrawScreen },
  [ROUTES.withdrawalDetail]: { component: WithdrawalDetailScreen },
  [ROUTES.deliveryDetail]: { component: DeliveryDetailScreen },
  [ROUTES.personalData]: { component: PersonalDataScreen },
  [ROUTES.documents]: { component: DocumentsScreen },
  [ROUTES.mobileMoney]: { component: MobileMoneyScreen },
  [ROUTES.activeDelivery]: { component: ActiveDeliveryRoute, options: NO_TRANSITION },
  [ROUTES.completion]: { component: CompletionScreen, options: NO_TRANSITION },
};

export function CourierNavigator() {
  const screenOptions = useStackOptions();
  const { status } = useCourier().data;
  const { delivery } = useActiveDelivery();
  const { outcome } = useDeliveryOutcome();
  const routeNames = getCourierRoutes({
    status,
    hasOutcome: outcome !== null,
    hasActiveDelivery: delivery !== null,
  });

  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        {/* A new key closes every open route, so that a rejection shows at once. */}
        <Stack.Group navigationKey={status === "rejected" ? "rejected" : "default"}>
          {routeNames.map((name) => (
            <Stack.Screen key={name} name={name} {...SCREENS[name]} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <OfferSheet />
    </>
  );
}
