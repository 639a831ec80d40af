import { KOPECKS_PER_RUBLE, personnelNumberSchema, ZERO_KOPECKS } from '@poluchka/domain';
import * as z from 'zod';
import {
  createAmountParser,
  createTextParser,
  parseDateCell,
  parsePhoneCell,
  parseStatusCell,
} from './cellParsers';
import { defineNullableCell, defineRequiredCell } from './cellSchemas';

const MAX_DAILY_KOPECKS = 1_000_000 * KOPECKS_PER_RUBLE;
const MAX_SETTLEMENT_KOPECKS = 1_000_000_000 * KOPECKS_PER_RUBLE;

const parseDailyAmount = createAmountParser(-MAX_DAILY_KOPECKS, MAX_DAILY_KOPECKS);
const parseSettlementAmount = createAmountParser(0, MAX_SETTLEMENT_KOPECKS);

// The metadata of a column is its JSON Schema, and `title` is its Russian header.
const TEXT_OR_NUMBER = ['string', 'number'];
const NULLABLE_TEXT_OR_NUMBER = [...TEXT_OR_NUMBER, 'null'];

const dateCell = defineRequiredCell(parseDateCell).meta({ type: 'string' });
const personnelNumberCell = defineRequiredCell(createTextParser(personnelNumberSchema)).meta({
  type: TEXT_OR_NUMBER,
  title: 'Табельный номер',
  description: 'Compared without case; an all-digit number also without leading zeros',
});

const rosterRowSchema = z.object({
  personnel_no: personnelNumberCell,
  full_name: defineRequiredCell(createTextParser(z.string().max(200))).meta({
    type: 'string',
    title: 'ФИО',
  }),
  birth_date: dateCell.meta({ title: 'Дата рождения' }),
  phone: defineNullableCell(parsePhoneCell, null).optional().meta({
    type: NULLABLE_TEXT_OR_NUMBER,
    title: 'Телефон',
    description: 'A Russian mobile number. Required unless require_roster_phone is false',
  }),
  status: defineNullableCell(parseStatusCell, undefined)
    .optional()
    .meta({
      type: ['string', 'null'],
      title: 'Статус',
      description: 'active, suspended or ended. Default: the stored status, or active',
    }),
});
export type RosterRow = z.infer<typeof rosterRowSchema>;

const dailyDeductionCell = defineNullableCell(parseDailyAmount, ZERO_KOPECKS).meta({
  type: NULLABLE_TEXT_OR_NUMBER,
  description: 'Empty means 0',
});

const accrualRowSchema = z.object({
  personnel_no: personnelNumberCell,
  work_date: dateCell.meta({ title: 'Дата' }),
  gross_rub: defineRequiredCell(parseDailyAmount).meta({
    type: TEXT_OR_NUMBER,
    title: 'Начислено',
    description: 'At most 1,000,000 rubles. Negative for a reversal',
  }),
  tax_rub: dailyDeductionCell.meta({ title: 'НДФЛ' }),
  pension_rub: dailyDeductionCell.meta({ title: 'Пенсионные взносы' }),
  net_rub: defineNullableCell(parseDailyAmount, undefined).optional().meta({
    type: NULLABLE_TEXT_OR_NUMBER,
    title: 'К выплате',
    description: 'Default and maximum: gross_rub minus tax_rub',
  }),
});
/** The `*_rub` properties keep the names of their columns; their parsed values are kopecks. */
export type AccrualRow = z.infer<typeof accrualRowSchema>;

const settlementAmountCell = defineRequiredCell(parseSettlementAmount).meta({
  type: TEXT_OR_NUMBER,
});

const settlementRowSchema = z.object({
  personnel_no: personnelNumberCell,
  pay_date: dateCell.meta({ title: 'Дата выплаты' }),
  gross_rub: settlementAmountCell.meta({ title: 'Начислено' }),
  withheld_advances_rub: defineNullableCell(parseSettlementAmount, ZERO_KOPECKS).meta({
    type: NULLABLE_TEXT_OR_NUMBER,
    title: 'Удержано',
    description: 'Withheld for withdrawals and fees of this service only. Empty means 0',
  }),
  paid_rub: settlementAmountCell.meta({ title: 'Выплачено' }),
  period_end: defineNullableCell(parseDateCell, undefined)
    .optional()
    .meta({
      type: ['string', 'null'],
      title: 'Конец периода',
      description: 'The last day paid for. Required unless pay_date is a scheduled pay date',
    }),
});
export type SettlementFeedRow = z.infer<typeof settlementRowSchema>;

export const ROW_SCHEMAS = {
  roster: rosterRowSchema,
  accruals: accrualRowSchema,
  settlements: settlementRowSchema,
};
export type ImportKind = keyof typeof ROW_SCHEMAS;
export const IMPORT_KINDS = Object.keys(ROW_SCHEMAS) as ImportKind[];
