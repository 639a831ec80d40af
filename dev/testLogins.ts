// Every person and company here is invented. Region code 00 belongs to no real INN.

export const SEED_EMPLOYERS = {
  connected: { inn: '0012345673', name: 'ООО «Северный склад»' },
  unconnected: { inn: '0076543215', name: 'ООО «Тёплый берег»' },
};

/** Employees who are already linked to the connected employer. */
export const TEST_LOGINS = {
  withHistory: {
    description: '14 months of history',
    phone: '+79000000001',
    fullName: 'Соколова Анна Сергеевна',
    personnelNo: '00ЗК-00040',
    birthDate: '1992-06-21',
  },
  suspended: {
    description: 'suspended',
    phone: '+79000000002',
    fullName: 'Громов Павел Ильич',
    personnelNo: '00ЗК-00057',
    birthDate: '1985-11-03',
  },
};

/** Roster entries without a phone, which any new user can match. */
export const UNMATCHED_ROSTER_ENTRIES = {
  withoutAccruals: {
    description: 'no accruals',
    fullName: 'Ершов Денис Андреевич',
    personnelNo: '1001',
    birthDate: '1995-01-01',
  },
  withFiveDays: {
    description: 'five days of 2,000 ₽',
    fullName: 'Белова Ольга Николаевна',
    personnelNo: '1002',
    birthDate: '1990-02-02',
  },
};
