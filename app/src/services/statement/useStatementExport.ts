import { createStatement, type DateRange, type Language } from '@poluchka/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppDependencies } from '../../global/AppDependencies';
import type { Account } from '../account/useAccount';
import { getServerTime } from '../clock/serverClock';
import { fetchRecordsInRange } from '../transactions/recordQueries';
import { renderStatement, type StatementDocument } from './renderStatement';

interface StatementExport {
  exportStatement(range: DateRange): void;
  isPending: boolean;
  failure: 'fetchFailed' | 'exportFailed' | null;
}

/** Each export reads its operations from the server and bypasses the query cache. */
export function useStatementExport(account: Account, language: Language): StatementExport {
  const { firebase, statementExporter } = useAppDependencies();
  const { t } = useTranslation('statement');
  const { employmentId, employment, employer } = account;

  const buildMutation = useMutation({
    gcTime: 0,
    async mutationFn(range: DateRange): Promise<StatementDocument> {
      const scope = { firestore: firebase.firestore, employmentId, timeZone: employer.time_zone };
      const records = await fetchRecordsInRange(scope, range);
      const header = { employment, employer, range, issuedAt: getServerTime() };
      return renderStatement({ statement: createStatement(header, records), language, t });
    },
  });
  const exportMutation = useMutation({
    gcTime: 0,
    mutationFn: (document: StatementDocument) => statementExporter.exportPdf(document),
  });

  const exportFailure = exportMutation.isError ? 'exportFailed' : null;
  return {
    exportStatement(range) {
      exportMutation.reset();
      // A callback of `mutate` does not run after unmount, so no PDF is written after sign-out.
      buildMutation.mutate(range, { onSuccess: (document) => exportMutation.mutate(document) });
    },
    isPending: buildMutation.isPending || exportMutation.isPending,
    failure: buildMutation.isError ? 'fetchFailed' : exportFailure,
  };
}
