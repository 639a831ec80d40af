import {
  parseRubles,
  payDaysSchema,
  percentSchema,
  timeZoneSchema,
  TIME_ZONES,
  type Kopecks,
  type PayDays,
  type TimeZone,
} from '@poluchka/domain';
import { InvalidArgumentError, Option, type Command } from 'commander';
import * as z from 'zod';
import { rotateApiKey } from '../employers/apiKeys';
import { createEmployer } from '../employers/createEmployer';
import {
  DEFAULT_LIMIT_PCT,
  DEFAULT_TIME_ZONE,
  employerNameSchema,
  newEmployerSchema,
  type EmployerChanges,
} from '../employers/employerInput';
import { listInterestRequests } from '../employers/listInterestRequests';
import { updateEmployer } from '../employers/updateEmployer';
import type { CommandRunner } from './commandRunner';
import { createInnOption, createOptionParser } from './options';

interface EmployerOptions {
  inn: string;
  name?: string;
  payDays?: PayDays;
  feeRub?: Kopecks;
  minWithdrawRub?: Kopecks;
  limitPct?: number;
  timeZone?: TimeZone;
  connected?: boolean;
  requireRosterPhone?: boolean;
  payoutsPaused?: boolean;
}

const integerTextSchema = z.string().trim().regex(/^\d+$/).transform(Number);

const parsePayDays = createOptionParser(
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(integerTextSchema))
    .transform((days): unknown => days.sort((a, b) => a - b))
    .pipe(payDaysSchema),
  'Expected one day from 1 to 15 and one from 16 to 31, such as 10,25',
);
const parseLimitPct = createOptionParser(
  integerTextSchema.pipe(percentSchema),
  'Expected an integer from 1 to 100',
);
const parseTimeZone = createOptionParser(
  timeZoneSchema,
  `Expected one of ${TIME_ZONES.join(', ')}`,
);
const parseBoolean = createOptionParser(z.stringbool(), 'Expected true or false');

function parseAmount(text: string): Kopecks {
  const result = parseRubles(text);
  if (result.isValid && result.kopecks >= 0) return result.kopecks;
  throw new InvalidArgumentError(
    'Expected non-negative rubles with up to two decimals, such as 99.50.',
  );
}

/** At creation, an option is mandatory unless it has a default. An update has neither. */
function addEmployerOptions(command: Command, mode: 'create' | 'update'): Command {
  function addTerm(
    flags: string,
    description: string,
    parseValue: (text: string) => unknown,
    defaultValue?: unknown,
  ): void {
    const option = new Option(flags, description).argParser(parseValue);
    if (mode === 'create') option.default(defaultValue).makeOptionMandatory();
    command.addOption(option);
  }

  function addSwitch(name: string, description: string, negatedDescription: string): void {
    if (mode === 'update') command.option(`--${name} [boolean]`, description, parseBoolean);
    command.option(`--no-${name}`, negatedDescription);
  }

  command.addOption(createInnOption().makeOptionMandatory());
  addTerm(
    '--name <name>',
    'name that employees search for',
    createOptionParser(employerNameSchema),
  );
  addTerm('--pay-days <days>', 'one day in each half of the month, such as 10,25', parsePayDays);
  addTerm('--fee-rub <rubles>', 'fee per withdrawal', parseAmount);
  addTerm('--min-withdraw-rub <rubles>', 'smallest withdrawal', parseAmount);
  addTerm(
    '--limit-pct <percent>',
    'withdrawable share of net pay',
    parseLimitPct,
    DEFAULT_LIMIT_PCT,
  );
  addTerm('--time-zone <zone>', 'IANA time zone in Russia', parseTimeZone, DEFAULT_TIME_ZONE);
  addSwitch('connected', 'let employees match and withdraw', 'refuse matches and withdrawals');
  addSwitch(
    'require-roster-phone',
    'require a phone in each roster row',
    'accept roster rows without a phone',
  );
  if (mode === 'update')
    addSwitch('payouts-paused', 'refuse new withdrawals', 'resume withdrawals');
  return command;
}

function toEmployerChanges(options: EmployerOptions): EmployerChanges {
  return {
    name: options.name,
    pay_days: options.payDays,
    fee_fixed_kopecks: options.feeRub,
    min_withdraw_kopecks: options.minWithdrawRub,
    withdraw_limit_pct: options.limitPct,
    time_zone: options.timeZone,
    connected: options.connected,
    require_roster_phone: options.requireRosterPhone,
    payouts_paused: options.payoutsPaused,
  };
}

export function registerEmployerCommands(program: Command, runCommand: CommandRunner): void {
  addEmployerOptions(program.command('create-employer'), 'create')
    .description('add an employer and print its API key, which is shown only once')
    .action((options: EmployerOptions) => {
      const input = newEmployerSchema.parse({ inn: options.inn, ...toEmployerChanges(options) });
      return runCommand((context) => createEmployer(context, input, context.actor));
    });

  addEmployerOptions(program.command('update-employer'), 'update')
    .description('change the given terms of an employer and print all of them')
    .action((options: EmployerOptions, command: Command) => {
      const changes = toEmployerChanges(options);
      if (Object.values(changes).every((value) => value === undefined)) {
        command.error('error: specify at least one option to change');
      }
      return runCommand((context) => updateEmployer(context, options.inn, changes, context.actor));
    });

  program
    .command('rotate-key')
    .description('print a new API key; the old one stops working at once')
    .addOption(createInnOption().makeOptionMandatory())
    .action(({ inn }: EmployerOptions) =>
      runCommand((context) => rotateApiKey(context, inn, context.actor)),
    );

  program
    .command('list-interest-requests')
    .description('list unconnected INNs by the number of employees who asked for them')
    .action(() => runCommand(listInterestRequests));
}
