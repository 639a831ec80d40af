import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid/Grid';
import { Tile } from '../../components/Tile/Tile';
import { ROUTE_ICONS } from '../../global/routeIcons';
import type { ScreenProps } from '../../global/routes';

const ROUTE_NAMES = ['EarningsCalendar', 'Analytics', 'Deductions', 'Statement'] as const;

export function Shortcuts({ navigation }: Pick<ScreenProps<'Home'>, 'navigation'>): ReactElement {
  const { t } = useTranslation('shell');
  return (
    <Grid>
      {ROUTE_NAMES.map((name) => (
        <Tile
          key={name}
          icon={ROUTE_ICONS[name]}
          label={t(`routes.${name}`)}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Grid>
  );
}
