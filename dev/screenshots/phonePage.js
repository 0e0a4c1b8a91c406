const SAFE_AREA_INSETS = { top: 28, bottom: 16 };
const ACTION_TIMEOUT_MS = 20_000;

const STATUS_BAR_SVG = `<svg xmlns="http://www.w3.org/2000/svg">
  <text x="20" y="20" font-family="sans-serif" font-size="12" font-weight="bold">14:32</text>
  <svg x="100%" overflow="visible">
    <path d="M-52 20v-4h3v4zm4.5 0v-7h3v7zm4.5 0v-10h3v10zm14 0v-10h2v-1h3v1h2v10z"/>
  </svg>
</svg>`;

/** Draws a status bar over a screenshot, in black or white to contrast with what is behind it. */
export const STATUS_BAR_CSS = `html::after {
  content: "";
  position: fixed;
  inset: 0 0 auto;
  height: ${SAFE_AREA_INSETS.top}px;
  z-index: 100000;
  backdrop-filter: grayscale(1) brightness(0.8) contrast(100) invert(1);
  mask: url("data:image/svg+xml,${encodeURIComponent(STATUS_BAR_SVG)}");
}`;

// As on a phone, text follows the font scale but icons do not.
function createPhoneCss(fontScale) {
  return `
    body { text-size-adjust: ${fontScale * 100}%; }
    [style*="font-family: material"] { text-size-adjust: 100%; }`;
}

/** Opens a page that emulates the phone of `variant` at `time`. It serves `previewFiles` itself. */
export async function openPhonePage({ browser, previewFiles, variant, time }) {
  const page = await browser.newPage({
    viewport: variant.viewport,
    deviceScaleFactor: 2,
    isMobile: true,
    locale: variant.language,
    timezoneId: "Africa/Conakry",
    // A page served by `page.route` has no address, so its loopback WebSocket needs this.
    permissions: ["local-network-access"],
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.clock.install({ time });

  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: SAFE_AREA_INSETS });
  await page.addInitScript((css) => {
    const styleSheet = new CSSStyleSheet();
    styleSheet.replaceSync(css);
    document.adoptedStyleSheets.push(styleSheet);
  }, createPhoneCss(variant.fontScale));

  const getFile = (url) => previewFiles.get(decodeURIComponent(new URL(url).pathname));
  await page.route(
    (url) => getFile(url) !== undefined,
    (route) => route.fulfill({ body: getFile(route.request().url()) }),
  );
  return page;
}
