import { DEV_PROJECT_ID } from '../../dev/emulatorConfig';
import { SEED_EMPLOYERS, TEST_LOGINS, UNMATCHED_ROSTER_ENTRIES } from '../../dev/testLogins';
import { TEST_CARD_NUMBERS } from '../fakes/fakeCards';
import { SMS_OUTBOX_PATH } from '../fakes/fakeSmsGateway';

/** String literals of the dev entries and the fakes. Unlike identifiers, they survive minification. */
const DEV_MARKERS = [
  DEV_PROJECT_ID,
  SMS_OUTBOX_PATH,
  'dev/processor',
  'fakeCardForm',
  'timeout_after_payout',
  ...Object.values(TEST_CARD_NUMBERS),
  ...Object.values(SEED_EMPLOYERS).flatMap(({ inn, name }) => [inn, name]),
  ...Object.values(TEST_LOGINS).flatMap(({ phone, fullName }) => [phone, fullName]),
  ...Object.values(UNMATCHED_ROSTER_ENTRIES).map(({ fullName }) => fullName),
];

/** Hermes stores a string that is not ASCII in UTF-16. */
export function containsText(bundle: Buffer, text: string): boolean {
  return bundle.includes(Buffer.from(text)) || bundle.includes(Buffer.from(text, 'utf16le'));
}

export function listDevMarkers(bundle: Buffer): string[] {
  return DEV_MARKERS.filter((marker) => containsText(bundle, marker));
}
