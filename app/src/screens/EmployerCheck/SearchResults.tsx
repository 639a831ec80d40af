import type { Employer } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmployerCard } from '../../components/EmployerCard/EmployerCard';
import { Notice } from '../../components/Notice/Notice';
import { QueryState } from '../../components/QueryState/QueryState';
import { Reveal } from '../../components/Reveal/Reveal';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import type { EmployerSearchQuery } from '../../services/employers/parseEmployerQuery';
import {
  useEmployerSearch,
  type EmployerSearchResult,
} from '../../services/employers/useEmployerSearch';
import { InterestRequestCard, NotConnectedCard } from './NotConnectedCard';

interface SearchResultsProps {
  query: EmployerSearchQuery;
  onSelect: (employer: Employer) => void;
  onRestart: () => void;
}

export function SearchResults({ query, onSelect, onRestart }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const search = useEmployerSearch(query);

  function renderResult({ employers, isTruncated }: EmployerSearchResult): ReactElement {
    if (query.kind === 'inn' && !employers.some((employer) => employer.connected)) {
      return (
        <InterestRequestCard key={query.inn} inn={query.inn} employerName={employers[0]?.name} />
      );
    }
    if (employers.length === 0 && !isTruncated) {
      return (
        <NotConnectedCard
          message={t('interest.unknownName')}
          action={{ label: t('interest.enterInn'), onPress: onRestart }}
        />
      );
    }
    return (
      <>
        {isTruncated && <Notice message={t('employer.tooManyResults')} />}
        {employers.map((employer, index) => (
          <Reveal key={employer.id} index={index}>
            <EmployerCard employer={employer} onPress={() => onSelect(employer)} />
          </Reveal>
        ))}
      </>
    );
  }

  return (
    <QueryState query={search} skeleton={<SkeletonList rowCount={2} rowHeight={80} />}>
      {renderResult}
    </QueryState>
  );
}
