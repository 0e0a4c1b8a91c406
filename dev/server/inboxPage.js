import escapeHtml from "escape-html";

const STYLES = `
  body { margin: 0; font: 15px/1.5 system-ui, sans-serif; color: #1c1c1e; background: #f4f4f5 }
  h1 { margin: 0; padding: 24px 32px; font-size: 22px; color: #fff; background: #1c1c1e }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(300px, 1fr)); gap: 0 24px; padding: 8px 32px }
  article { margin-bottom: 12px; padding: 16px 20px; border-radius: 22px; background: #fff }
  article p { margin: 4px 0 0; white-space: pre-wrap; overflow-wrap: anywhere }
  strong, a { color: #c2410c }`;

function renderMessage({ to, subject = "", text }) {
  const body = escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>');
  return `<article><strong>${escapeHtml(to)}</strong> ${escapeHtml(subject)}<p>${body}</p></article>`;
}

function renderSection(title, messages) {
  const content = messages.map(renderMessage).join("") || "<article>No messages yet.</article>";
  return `<section><h2>${title}</h2>${content}</section>`;
}

export function renderInboxPage({ smsMessages, mailMessages }) {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta http-equiv="refresh" content="3">
    <title>Kolikry development inbox</title>
    <style>${STYLES}</style>
    <h1>Kolikry development inbox</h1>
    <main>${renderSection("SMS", smsMessages)}${renderSection("Mail", mailMessages)}</main>
    </html>`;
}
