import { PROVIDER_NAME, PROVIDER_PASSWORD } from './functionsConfiguration.js';

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #1c2624; background: #f1f5f3; }
  header { padding: 14px 20px; font-size: 18px; font-weight: 700; color: #fff; background: #14564a; }
  main { max-width: 460px; margin: 0 auto; padding: 20px; overflow-wrap: anywhere; }
  h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25; }
  h2 { margin: 0; font-size: 18px; }
  p { margin: 0 0 12px; }
  label { display: block; margin: 16px 0 4px; font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 0 12px; font: inherit; border-radius: 6px; }
  input { border: 1px solid #667571; }
  button { font-weight: 700; color: #14564a; background: #fff; border: 2px solid #14564a; cursor: pointer; }
  button[value='allow'] { margin: 24px 0 12px; color: #fff; background: #14564a; }
  button:active { opacity: 0.8; }
  code { font-weight: 700; white-space: nowrap; }
  article, .note { margin: 12px 0; padding: 12px 16px; background: #fff; border-radius: 6px; }
  ul { margin: 0; padding-left: 20px; }
  [role='alert'] { margin: 8px 0 0; font-weight: 600; color: #b4232d; }
`;

const escapeHtml = (value) =>
  String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

export function sendHtml(response, statusCode, html) {
  response.writeHead(statusCode, { 'content-type': 'text/html; charset=utf-8' }).end(html);
}

const renderPage = (title, content) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <link rel="icon" href="data:,">
    <title>${title} · ${PROVIDER_NAME}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <header>${PROVIDER_NAME}</header>
    <main><h1>${title}</h1>${content}</main>
  </body>
</html>`;

export const renderSignInPage = ({ username = '', errorMessage } = {}) =>
  renderPage(
    'Link Pipitpoint',
    `<p>Pipitpoint will see your username and add checklists to your account.</p>
    <p class="note">This is a demo service. Sign in with any username and the password
      <code>${PROVIDER_PASSWORD}</code>.</p>
    <form method="post">
      <label for="username">Username</label>
      <input id="username" name="username" value="${escapeHtml(username)}" maxlength="120"
        autocomplete="username" autocapitalize="none" required>
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
      ${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </form>`,
  );

export const renderInvalidRequestPage = () =>
  renderPage(
    'This link does not work',
    '<p>Go back to Pipitpoint and start linking again from Settings.</p>',
  );

function renderChecklist({ username, project, date, startTime, location, effort, species }) {
  const title = location.name ?? `${location.latitude.toFixed(5)}, ${location.longitude.toFixed(5)}`;
  const facts = [username, project, `${date} ${startTime}`, `${Math.ceil(effort.durationSeconds / 60)} min`];
  const items = species.map(({ commonName, count }) => `<li>${count} × ${escapeHtml(commonName)}</li>`);
  return `<article>
    <h2>${escapeHtml(title)}</h2>
    <p>${escapeHtml(facts.join(' · '))}</p>
    ${items.length > 0 ? `<ul>${items.join('')}</ul>` : 'Nothing detected'}
  </article>`;
}

export const renderChecklistsPage = ({ mode, checklists }) =>
  renderPage(
    'Received checklists',
    `<p>Mode: <code>${mode}</code></p>` +
      (checklists.toReversed().map(renderChecklist).join('') ||
        '<p class="note">None yet. Link an account in Pipitpoint’s Settings, then submit a checklist.</p>'),
  );
