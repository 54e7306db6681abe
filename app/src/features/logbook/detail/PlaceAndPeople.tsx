import type { DiveFields } from '@sumbi/core/dives/dive';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { routes } from '../../../config/routes';
import { FIELD_ICONS } from '../fieldIcons';
import { logRoutes } from '../logRoutes';
import { useFieldFormatter } from '../useFieldFormatter';

const GROUPS = ['place', 'position', 'buddies', 'resortName', 'tripName'] as const;

function getLinkTarget(group: (typeof GROUPS)[number], fields: DiveFields): Href | null {
  if (group === 'place' && fields.siteId) return routes.site(fields.siteId);
  if (group === 'resortName' && fields.resortId) return routes.resort(fields.resortId);
  if (group === 'tripName' && fields.tripName) return logRoutes.trip(fields.tripName);
  return null;
}

export function PlaceAndPeople({ fields }: { fields: DiveFields }): ReactElement | null {
  const { t } = useTranslation('logbook');
  const formatField = useFieldFormatter();
  const rows = GROUPS.flatMap((group) => {
    const text = formatField(group, fields);
    return text ? [{ group, text, href: getLinkTarget(group, fields) }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <Card flush className="py-2">
      {rows.map(({ group, text, href }) => (
        <ListRow
          key={group}
          icon={FIELD_ICONS[group]}
          tone={group === 'resortName' ? 'resort' : 'accent'}
          title={text}
          subtitle={t(`fields.${group}`)}
          onPress={href ? () => router.push(href) : undefined}
        />
      ))}
    </Card>
  );
}
