export { default } from "@kolikry/mobile/babel.config.js";
