import { createAccount } from "./account.js";
import { createAlerts } from "./alerts.js";
import { createApi } from "./api.js";
import { createApplication } from "./application.js";
import { createConnectivity } from "./connectivity.js";
import { createCourier } from "./courier.js";
import { createDeliveries } from "./deliveries.js";
import { createHttpClient } from "./httpClient.js";
import { createLanguage } from "./language.js";
import { createLifecycle } from "./lifecycle.js";
import { createOffers } from "./offers.js";
import { createPosition } from "./position.js";
import { createQueryCache } from "./queryCache.js";
import { createRecords } from "./records.js";
import { createSession } from "./session.js";
import { createShift } from "./shift.js";
import { createSupportMail } from "./supportMail.js";
import { createTracking } from "./tracking.js";
import { createUploads } from "./uploads.js";
import { createWallet } from "./wallet.js";

/**
 * Creates everything below the screens. `config` is `{apiUrl, supportEmail, appVersion}`, and
 * `device` has the adapters of device/index.js. Nothing runs until `startServices` is called.
 */
export function createServices({ config, device }) {
  const session = createSession({ device });
  const connectivity = createConnectivity({ device });
  const httpClient = createHttpClient({ config, device, session, connectivity });
  const api = createApi(httpClient);

  const queryCache = createQueryCache({ device });
  const { queryClient } = queryCache;
  const courier = createCourier({ api, queryClient });
  const wallet = createWallet({ device, api, queryClient });
  const records = createRecords({ api, queryClient });
  const language = createLanguage({ device, courier });
  const { i18n } = language;

  function onDeliveryEnded() {
    records.invalidateQueries();
    wallet.refreshData();
    // A step can also set the courier offline, or back online.
    courier.refreshData();
  }

  const position = createPosition({ device });
  const tracking = createTracking({ device, i18n, position });
  const deliveries = createDeliveries({ device, api, position, onDeliveryEnded });
  const offers = createOffers({ device, api, deliveries });
  const supportMail = createSupportMail({ config, device, courier });
  const alerts = createAlerts({ device, i18n, courier, offers, deliveries, supportMail });

  const services = {
    config,
    device,
    i18n,
    session,
    connectivity,
    httpClient,
    queryCache,
    courier,
    wallet,
    records,
    language,
    position,
    tracking,
    deliveries,
    offers,
    supportMail,
    alerts,
    shift: createShift({
      device,
      api,
      session,
      courier,
      deliveries,
      offers,
      position,
      tracking,
      alerts,
    }),
    account: createAccount({ api, session, courier, deliveries, language }),
    application: createApplication({ device, courier }),
    uploads: createUploads({ device, api, courier }),
  };
  return { ...services, ...createLifecycle(services) };
}
