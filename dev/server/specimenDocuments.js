import escapeHtml from "escape-html";
import sharp from "sharp";

const PORTRAIT = '<circle cx="100" cy="80" r="46"/><path d="M14 230a86 90 0 0 1 172 0z"/>';

function drawCard(title, lines) {
  const texts = lines.map(
    (line, index) =>
      `<text x="330" y="${270 + index * 64}" font-size="34">${escapeHtml(line)}</text>`,
  );
  return `<rect width="900" height="600" fill="#8a7a66"/>
    <rect x="40" y="50" width="820" height="500" rx="30" fill="#e6ecd8"/>
    <text x="90" y="135" font-size="40" font-weight="bold">${title}</text>
    <rect x="90" y="200" width="200" height="230" rx="12" fill="#c5cfb8"/>
    <g transform="translate(90 200)" fill="#75836f">${PORTRAIT}</g>
    ${texts.join("")}
    <text x="90" y="505" font-size="30" fill="#b91c1c" letter-spacing="10">SPÉCIMEN</text>`;
}

const DRAW_FUNCTIONS_BY_KIND = {
  id_card: ({ fullName }) => drawCard("Pièce d’identité", [fullName, "Conakry"]),
  vehicle_doc: ({ fullName, licenceNumber, plate }) =>
    drawCard("Carte grise et permis", [fullName, licenceNumber, plate ?? "Vélo"]),
  selfie: () => `<rect width="900" height="600" fill="#cfe0ea"/>
    <g transform="translate(220 72) scale(2.3)" fill="#5b4636">${PORTRAIT}</g>`,
};

/** Returns a JPEG that stands in for the document `kind` of `application`. */
export function drawSpecimenDocument(kind, application) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="600" font-family="sans-serif">
    ${DRAW_FUNCTIONS_BY_KIND[kind](application)}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
