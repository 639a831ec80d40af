import { DEV_PROJECT_ID } from '../../../dev/emulatorConfig';
import { assertIndexCoverage } from '../../indexes/assertIndexCoverage';

export default async function assertAppQueriesAreIndexed(): Promise<void> {
  await assertIndexCoverage(DEV_PROJECT_ID);
}
