import { listDeletionConsequences, PRIVACY } from '@corklight/core/privacyTexts';
import escapeHtml from 'lodash/escape';

export interface Operator {
  name: string;
  email: string;
}

type Topic = readonly [icon: string, title: string, text: string];

const STYLESHEET = `
  :root { color-scheme: dark; }
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.25rem; background: #1a191b;
    color: #cfced2; font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word; }
  h1, h2, strong { color: #fcfbff; line-height: 1.25; }
  h1 { margin-top: 0.25rem; }
  h2 { margin: 2rem 0 0; font-size: 1.125rem; }
  p, ol { margin-top: 0.5rem; }
  a, header { color: #c795e5; font-weight: 600; }
  footer { margin-top: 2.5rem; padding-top: 1rem; border-top: 1px solid #343335; }`;

function renderTopics(topics: readonly Topic[]): string {
  return topics
    .map(([, title, text]) => `<h2>${escapeHtml(title)}</h2>\n<p>${escapeHtml(text)}</p>`)
    .join('\n');
}

function renderMailLink(email: string): string {
  return `<a href="mailto:${escapeHtml(email)}">${escapeHtml(email)}</a>`;
}

function renderDocument(title: string, contentHtml: string, operator: Operator): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Corklight</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header>Corklight</header>
<main>
<h1>${escapeHtml(title)}</h1>
${contentHtml}
</main>
<footer>Corklight is operated by ${escapeHtml(operator.name)}<br>Contact: ${renderMailLink(operator.email)}</footer>
</body>
</html>`;
}

export function renderPrivacyPage(operator: Operator): string {
  const contentHtml = `<p>${escapeHtml(PRIVACY.introduction)}</p>\n${renderTopics(PRIVACY.topics)}`;
  return renderDocument(PRIVACY.title, contentHtml, operator);
}

export function renderDeletionPage(operator: Operator): string {
  const contentHtml = `<p>Deleting your account can’t be undone.</p>
<h2>In the app</h2>
<p>Open <strong>Profile</strong>, then <strong>Settings</strong>, then <strong>Delete account</strong>. It takes effect right away.</p>
<h2>Without the app</h2>
<p>Write to ${renderMailLink(operator.email)} from the address that you sign in with, and say whether your reviews should go too. We reply to confirm that it’s you, then delete the account.</p>
${renderTopics(listDeletionConsequences())}`;
  return renderDocument('Delete your account', contentHtml, operator);
}
