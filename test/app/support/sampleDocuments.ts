import {
  createEmployment,
  employerSchema,
  employmentSchema,
  toCalendarDate,
  userSchema,
  withdrawalSchema,
} from '@poluchka/domain';

export const NOW = new Date('2026-03-12T09:00:00Z');
export const USER_ID = 'user-1';
export const EMPLOYMENT_ID = 'employment-1';
export const USER_PATH = `users/${USER_ID}`;
export const EMPLOYMENT_PATH = `employments/${EMPLOYMENT_ID}`;
export const EMPLOYER_PATH = 'employers/employer-1';

export const SAMPLE_USER = userSchema.parse({
  status: 'active',
  phone: '+79990000001',
  full_name: 'Ветрова Мария Олеговна',
  birth_date: '1990-03-15',
  employment_id: EMPLOYMENT_ID,
  previous_employment_ids: [],
  consent_version: '1',
  consent_accepted_at: NOW,
  last_sign_in_at: NOW,
  created_at: NOW,
});

export const SAMPLE_EMPLOYER = employerSchema.parse({
  inn: '0000000018',
  name: 'ООО «Кедровая падь»',
  name_tokens: [],
  connected: true,
  payouts_paused: false,
  withdraw_limit_pct: 50,
  fee_fixed_kopecks: 100_00,
  min_withdraw_kopecks: 500_00,
  pay_days: [10, 25],
  time_zone: 'Europe/Moscow',
});

/** 5,000 ₽ is available at `NOW`. */
export const SAMPLE_EMPLOYMENT = employmentSchema.parse({
  ...createEmployment(
    {
      employer_id: 'employer-1',
      personnel_no: 'ТН-1',
      full_name: 'Ветрова Мария Олеговна',
      status: 'active',
    },
    toCalendarDate('2026-03-01'),
    toCalendarDate('2026-03-01'),
  ),
  user_id: USER_ID,
  status: 'active',
  reported_through: '2026-03-11',
  open_days: { '2026-03-11': { net_kopecks: 10_000_00, is_worked: true } },
});

export const SAMPLE_WITHDRAWAL = withdrawalSchema.parse({
  user_id: USER_ID,
  employment_id: EMPLOYMENT_ID,
  card_id: 'card-1',
  amount_kopecks: 1_900_00,
  fee_kopecks: 100_00,
  request_id: 'request-1',
  status: 'requested',
  created_at: NOW,
});
