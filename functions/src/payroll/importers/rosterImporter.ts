import {
  createEmployment,
  getEmploymentStatus,
  setEmploymentUser,
  type Employment,
  type RosterEntry,
  type User,
} from '@poluchka/domain';
import { getEmployments, getRosterEntries, getUsers } from '../../platform/collections';
import { readDocuments } from '../batchedTransactions';
import { quoteValue } from '../rows/cellSchemas';
import { ROW_SCHEMAS, type RosterRow } from '../rows/rowSchemas';
import { compareExports, hasSameValues, rejectRow } from './rowChecks';
import type { EmployeeImport, RowEffect, RowImporter } from './RowImporter';

type RosterValues = Omit<RosterRow, 'personnel_no'>;
type Person = Pick<RosterEntry, 'full_name' | 'birth_date' | 'phone' | 'status'>;

/** An omitted phone or status keeps the stored one, so a partial export reinstates nobody. */
function resolvePerson(values: RosterValues, stored: RosterEntry | undefined): Person {
  return {
    full_name: values.full_name,
    birth_date: values.birth_date,
    phone: values.phone === undefined ? (stored?.phone ?? null) : values.phone,
    status: values.status ?? stored?.status ?? 'active',
  };
}

function normalizeName(fullName: string): string {
  return fullName.toLowerCase().replaceAll('ё', 'е');
}

function isAnotherPerson(person: Person, stored: Person): boolean {
  return (
    person.birth_date !== stored.birth_date &&
    normalizeName(person.full_name) !== normalizeName(stored.full_name)
  );
}

/** Every accrual and settlement has an entry in `monthly_totals`, and precedes any payout. */
function hasHistory(employment: Employment | undefined): boolean {
  return Object.keys(employment?.monthly_totals ?? {}).length > 0;
}

function isLinkRevoked(user: User, person: Person, stored: Person): boolean {
  const hasNewPhone = person.phone !== null && person.phone !== stored.phone;
  return (hasNewPhone || isAnotherPerson(person, stored)) && user.phone !== person.phone;
}

function getUnlinkedFields(user: User, employmentId: string): Partial<User> {
  const currentId = user.employment_id === employmentId ? null : user.employment_id;
  const previousIds = user.previous_employment_ids.filter((id) => id !== employmentId);
  return {
    employment_id: currentId,
    previous_employment_ids: previousIds,
    // The old number can have a new holder, who must not see the data from the roster.
    ...(!currentId && previousIds.length === 0 && { full_name: null, birth_date: null }),
  };
}

export const rosterImporter: RowImporter<RosterRow, RosterValues> = {
  rowSchema: ROW_SCHEMAS.roster,

  validateRow({ full_name, birth_date, phone, status }, { settings, today }) {
    if (birth_date > today) {
      return {
        column: 'birth_date',
        code: 'future_date',
        message: `birth_date=${birth_date} is after today, ${today}`,
      };
    }
    if (!phone && settings.require_roster_phone) {
      return { column: 'phone', code: 'missing_value', message: 'phone is required' };
    }
    // An employment has one roster entry.
    return { key: '', values: { full_name, birth_date, phone, status } };
  },

  listChangedMonths: () => [],

  async loadApplier(context, transaction, employees) {
    const { firestore, exportedAt } = context;
    const rosterEntries = getRosterEntries(firestore);
    const users = getUsers(firestore);
    const storedEntries = await readDocuments(
      transaction,
      rosterEntries,
      employees.flatMap(({ employmentId, employment }) => (employment ? employmentId : [])),
    );

    function hasChanges({ employmentId, rows }: EmployeeImport<RosterValues>): boolean {
      const stored = storedEntries.get(employmentId);
      return rows.some(
        ({ values }) => stored && !hasSameValues(resolvePerson(values, stored), stored),
      );
    }

    const changedEmployees = employees.filter(hasChanges);
    const [linkedUsers, completeEmployments] = await Promise.all([
      readDocuments(
        transaction,
        users,
        changedEmployees.flatMap(({ employment }) => employment?.user_id ?? []),
      ),
      readDocuments(
        transaction,
        getEmployments(firestore),
        changedEmployees.map(({ employmentId }) => employmentId),
      ),
    ]);

    function enrollEmployee(
      employmentId: string,
      personnelNumber: string,
      person: Person,
    ): RowEffect {
      const entry = {
        employer_id: context.employerId,
        personnel_no: personnelNumber,
        ...person,
        exported_at: exportedAt,
      };
      const employment = createEmployment(entry, context.today, context.firstUnpaidDate);
      return {
        outcome: 'created',
        ledgerUpdate: { employment, closures: [] },
        write: () => transaction.set(rosterEntries.doc(employmentId), entry),
      };
    }

    function updateEmployee(
      employmentId: string,
      employment: Employment,
      person: Person,
      stored: Person,
    ): RowEffect {
      const { full_name, birth_date } = person;
      const userId = employment.user_id;
      const user = userId ? linkedUsers.get(userId) : undefined;
      const isUnlinked = user !== undefined && isLinkRevoked(user, person, stored);
      const isCurrent = user?.employment_id === employmentId;
      const updated = {
        ...employment,
        full_name,
        status: getEmploymentStatus(person.status, userId),
      };
      return {
        outcome: 'updated',
        ledgerUpdate: {
          employment: isUnlinked ? setEmploymentUser(updated, null) : updated,
          closures: [],
        },
        write() {
          transaction.update(rosterEntries.doc(employmentId), {
            ...person,
            exported_at: exportedAt,
          });
          if (userId && isUnlinked) {
            transaction.update(users.doc(userId), getUnlinkedFields(user, employmentId));
          } else if (userId && isCurrent) {
            transaction.update(users.doc(userId), { full_name, birth_date });
          }
        },
      };
    }

    return {
      applyRow(values, { employmentId, employment, personnelNumber }) {
        const stored = storedEntries.get(employmentId);
        const person = resolvePerson(values, stored);
        if (!employment) return enrollEmployee(employmentId, personnelNumber, person);
        if (!stored) throw new Error(`employment_id=${employmentId} has no roster entry`);

        const effect = compareExports({
          exportedAt,
          storedExportedAt: stored.exported_at,
          isUnchanged: hasSameValues(person, stored),
          confirmRecord: () =>
            transaction.update(rosterEntries.doc(employmentId), { exported_at: exportedAt }),
        });
        if (effect) return effect;
        if (isAnotherPerson(person, stored) && hasHistory(completeEmployments.get(employmentId))) {
          return rejectRow({
            column: 'personnel_no',
            code: 'personnel_no_reused',
            message: `personnel_no=${quoteValue(personnelNumber)} has the history of a person with another full_name and birth_date; give the new employee another number`,
          });
        }
        return updateEmployee(employmentId, employment, person, stored);
      },
    };
  },
};
