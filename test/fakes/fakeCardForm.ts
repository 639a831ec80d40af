import type { IncomingMessage, ServerResponse } from 'node:http';
import { CARD_FORM_MESSAGES } from './fakeCardFormMessages';
import { createFakeCardToken, FAKE_CARD_BEHAVIORS, TEST_CARD_NUMBERS } from './fakeCards';

const STYLES = `
* { box-sizing: border-box; margin: 0; }
body { max-width: 480px; margin: auto; padding: 16px; background: #F8F9FA; color: #374151;
  font: 14px/1.4 -apple-system, Roboto, 'Segoe UI', sans-serif; font-variant-numeric: tabular-nums; }
form { padding: 16px; border-radius: 16px; background: #FFF; box-shadow: 0 2px 8px #0000001A; }
h1 { color: #002957; font-size: 18px; }
h2 { margin-top: 20px; color: #002957; font-size: 16px; }
p, small { color: #676D7B; }
p { margin: 4px 0 12px; }
label { font-weight: 600; }
input, button { width: 100%; min-height: 48px; border-radius: 12px; font: inherit; }
input { margin-top: 4px; padding: 0 12px; border: 1px solid #8D95A7; color: #002957; font-size: 18px; }
input[aria-invalid=true] { border-color: #DC2626; outline-color: #DC2626; }
:focus-visible { outline: 2px solid #002957; outline-offset: -1px; }
#error { min-height: 20px; margin: 4px 0 8px; color: #991B1B; }
button { border: 0; cursor: pointer; }
button:active, button:disabled { opacity: 0.7; }
[type=submit] { background: #002957; color: #FFF; font-size: 16px; font-weight: 600; }
[data-token-prefix] { margin-bottom: 8px; padding: 6px 12px; background: #E9F0F7; color: #002957;
  font-weight: 600; text-align: left; }
small { display: block; color: #374151; font-size: 12px; font-weight: 400; }`;

// Runs in the page, which posts only the token and the last four digits to its host.
const SCRIPT = String.raw`
const input = document.getElementById('number');
const error = document.getElementById('error');
const testCards = [...document.querySelectorAll('[data-token-prefix]')];

function showError(message) {
  error.textContent = message;
  input.setAttribute('aria-invalid', message !== '');
}
function setNumber(text) {
  input.value = text.replace(/\D/g, '').slice(0, 19).replace(/(\d{4})(?=\d)/g, '$1 ');
  showError('');
}
function hasLuhnChecksum(digits) {
  const terms = [...digits].reverse().map((digit, index) => digit * (1 + (index % 2)));
  return terms.reduce((sum, term) => sum + (term > 9 ? term - 9 : term), 0) % 10 === 0;
}

input.addEventListener('input', () => setNumber(input.value));
for (const testCard of testCards) {
  testCard.addEventListener('click', () => {
    setNumber(testCard.value);
    window.scrollTo(0, 0);
  });
}
input.form.addEventListener('submit', (event) => {
  event.preventDefault();
  const digits = input.value.replace(/\D/g, '');
  if (digits.length < 16) return showError(error.dataset.incomplete);
  if (!hasLuhnChecksum(digits)) return showError(error.dataset.invalid);
  const testCard = testCards.find(({ value }) => value === input.value) ?? testCards[0];
  const customerId = new URLSearchParams(location.search).get('customer_id');
  const message = JSON.stringify({
    type: 'card_tokenized',
    token: testCard.dataset.tokenPrefix + customerId,
    last4: digits.slice(-4),
  });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
});`;

function renderCardForm(language: keyof typeof CARD_FORM_MESSAGES): string {
  const messages = CARD_FORM_MESSAGES[language];
  const testCardButtons = FAKE_CARD_BEHAVIORS.map(
    (behavior) => `
      <button type="button" value="${TEST_CARD_NUMBERS[behavior]}"
        data-token-prefix="${createFakeCardToken(behavior, '')}">
        ${TEST_CARD_NUMBERS[behavior]} <small>${messages.behaviors[behavior]}</small>
      </button>`,
  );
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${messages.title}</title>
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      <form novalidate>
        <h1>${messages.title}</h1>
        <p>${messages.description}</p>
        <label for="number">${messages.numberLabel}</label>
        <input id="number" inputmode="numeric" autocomplete="off" aria-describedby="error"
          placeholder="0000 0000 0000 0000">
        <p id="error" role="alert" data-incomplete="${messages.incompleteNumber}"
          data-invalid="${messages.invalidNumber}"></p>
        <button type="submit">${messages.submit}</button>
      </form>
      <h2>${messages.testCardsTitle}</h2>
      <p>${messages.testCardsHint}</p>
      ${testCardButtons.join('')}
    </main>
    <script>${SCRIPT}</script>
  </body>
</html>`;
}

/** Serves a static page. Its content security policy forbids every request, so the number stays in it. */
export function serveFakeCardForm(request: IncomingMessage, response: ServerResponse): void {
  const language = request.headers['accept-language']?.startsWith('en') ? 'en' : 'ru';
  response.writeHead(200, {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy':
      "default-src 'none'; form-action 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'",
    Vary: 'Accept-Language',
  });
  response.end(renderCardForm(language));
}
