import { formatPhone } from '@poluchka/domain';
import { getFunctionUrl } from '../emulatorConfig';
import { SEED_EMPLOYERS, TEST_LOGINS, UNMATCHED_ROSTER_ENTRIES } from '../testLogins';

function formatBirthDate(isoDate: string): string {
  return isoDate.split('-').reverse().join('.');
}

/** Returns the test logins and the credentials of the payroll feed, for the terminal. */
export function formatDevSummary(apiKey: string): string {
  const { connected, unconnected } = SEED_EMPLOYERS;
  return [
    '',
    'Test logins. Each sign-in code appears here and in a notice over the app.',
    ...Object.values(TEST_LOGINS).map(
      (login) => `  ${formatPhone(login.phone)}  ${login.fullName}, ${login.description}`,
    ),
    `  Any other number  a new user; link to ${connected.name}, INN ${connected.inn}, as`,
    ...Object.values(UNMATCHED_ROSTER_ENTRIES).map(
      (entry) =>
        `                      personnel number ${entry.personnelNo}, born ${formatBirthDate(entry.birthDate)}: ${entry.description}`,
    ),
    `  Not connected     ${unconnected.name}, INN ${unconnected.inn}`,
    '',
    `Payroll feed: ${getFunctionUrl('importPayroll')}`,
    `API key:      ${apiKey}`,
    '',
  ].join('\n');
}
