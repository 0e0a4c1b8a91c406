import { stopAllServices } from "./startServices.js";

afterEach(stopAllServices);
