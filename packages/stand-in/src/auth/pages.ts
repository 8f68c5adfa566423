import { html, raw } from "hono/html";

const STYLE = `
:root { color-scheme: dark }
* { box-sizing: border-box }
body { margin: 0; min-height: 100dvh; display: grid; place-items: center; padding: 18px;
  background: #191919; color: #f2f2f2; font: 1rem/1.5 system-ui, sans-serif }
main { width: 100%; max-width: 380px }
h1 { margin: 16px 0 8px; font-size: 1.5rem; line-height: 1.25 }
p, label { color: #b0b0b0 }
p { margin: 0 0 24px }
strong { color: #f2f2f2 }
.demo { padding: 4px 10px; border: 1px solid #f2b84b55; border-radius: 99px;
  background: #f2b84b1a; color: #f2b84b; font-size: .8125rem }
.problem { margin: 0 0 16px; color: #ffb4a8 }
input, button { width: 100%; min-height: 48px; border: 1px solid #ffffff14; border-radius: 8px;
  background: #2a2a2a; color: inherit; font: inherit }
input { margin: 4px 0 16px; padding: 12px; text-align: center; letter-spacing: .12em;
  font: 1.625rem ui-monospace, monospace }
button { margin-bottom: 8px; font-weight: 600; cursor: pointer }
button:active { opacity: .7 }
button[value=approve] { background: #f2f2f2; color: #191919 }
:focus-visible { outline: 2px solid #8cc7ff; outline-offset: 2px }`;

const page = (title: string, content: unknown) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <span class="demo">Demo, not GitHub</span>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;

export const codePage = (login: string, userCode: string, problem?: string) =>
  page(
    "Connect the app",
    html`<p>You sign in as <strong>${login}</strong>, a made-up account. No password is needed.</p>
      <form method="post">
        <label for="code">Code shown in the app</label>
        <input id="code" name="user_code" value="${userCode}" autocomplete="off" required />
        ${problem && html`<p class="problem" role="alert">${problem}</p>`}
        <button name="answer" value="approve">Approve</button>
        <button name="answer" value="deny">Deny</button>
      </form>`,
  );

export const answeredPage = (approved: boolean) =>
  page(
    approved ? "You are signed in" : "Sign-in denied",
    html`<p>Close this page and go back to the app.</p>`,
  );

export const accessPage = () =>
  page(
    "Organisation access",
    html`<p>
      On GitHub, this page lets you give the app access to an organisation. In the demo, every
      repository is already available.
    </p>`,
  );
