import * as z from 'zod';
import type { RowErrorCode, RowProblem } from '../importReport';
import type { CellParser, CellResult } from './cellParsers';

const MAX_QUOTED_LENGTH = 60;
// An empty string, or the empty date of 1C in its JSON, text and report forms.
const EMPTY_PATTERN = /^(|0001-01-01([T ]00:00:00Z?)?|01\.01\.0001( 0?0:00:00)?|\.\s+\.)$/;

/** The value of a workbook cell whose formula has no saved result. */
export const UNCALCULATED_FORMULA = Symbol('uncalculated formula');

export function isEmptyCell(cell: unknown): boolean {
  return cell === null || (typeof cell === 'string' && EMPTY_PATTERN.test(cell.trim()));
}

/** Quotes a value of the sender for an error message. */
export function quoteValue(value: string | number): string {
  const text = String(value);
  return JSON.stringify(
    text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : value,
  );
}

function parseCell<Value>(cell: unknown, parseValue: CellParser<Value>): CellResult<Value> {
  if (cell === undefined || isEmptyCell(cell))
    return { code: 'missing_value', reason: ' is required' };
  if (cell === UNCALCULATED_FORMULA) {
    return {
      code: 'missing_value',
      reason: ' is a formula without a saved result; open the workbook in Excel and save it',
    };
  }
  const scalar = cell instanceof Date ? cell.toJSON()?.replace(/T.*/, '') : cell;
  if (typeof scalar !== 'string' && typeof scalar !== 'number') {
    return { code: 'invalid_row', reason: ' must be a string or a number' };
  }
  const value = typeof scalar === 'string' ? scalar.trim() : scalar;
  const result = parseValue(value);
  return 'code' in result
    ? { code: result.code, reason: `=${quoteValue(value)} ${result.reason}` }
    : result;
}

function unwrapResult<Value>(result: CellResult<Value>, context: z.RefinementCtx): Value {
  if ('value' in result) return result.value;
  context.addIssue({ code: 'custom', message: result.reason, params: { code: result.code } });
  return z.NEVER;
}

export function defineRequiredCell<Value>(parseValue: CellParser<Value>): z.ZodType<Value> {
  return z
    .unknown()
    .transform((cell, context) => unwrapResult(parseCell(cell, parseValue), context));
}

/** The column must be present unless the schema is made optional; an empty cell gives `emptyValue`. */
export function defineNullableCell<Value, EmptyValue>(
  parseValue: CellParser<Value>,
  emptyValue: EmptyValue,
): z.ZodType<Value | EmptyValue> {
  return z
    .unknown()
    .transform((cell, context) =>
      isEmptyCell(cell) ? emptyValue : unwrapResult(parseCell(cell, parseValue), context),
    );
}

/** Converts an issue of a row schema that is built from the cells of this module. */
export function toRowProblem(issue: z.core.$ZodIssue): RowProblem {
  if (issue.path.length === 0) {
    return { column: null, code: 'invalid_row', message: 'The row is not an object' };
  }
  const column = String(issue.path[0]);
  return issue.code === 'custom'
    ? { column, code: issue.params?.code as RowErrorCode, message: `${column}${issue.message}` }
    : { column, code: 'missing_value', message: `${column} is required` };
}
