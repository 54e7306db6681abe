import type { SiteChanges, SiteProposal } from '@sumbi/core/places/proposal';
import { getSiteFields } from '@sumbi/core/places/site';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatPosition } from '../formatPosition';

const DISPLAYED_FIELDS = ['name', 'position', 'maxDepthM', 'difficulty', 'description'] as const;
type DisplayedField = (typeof DISPLAYED_FIELDS)[number];

function isChanged(changes: SiteChanges, field: DisplayedField): boolean {
  return field === 'position' ? 'lat' in changes || 'lng' in changes : field in changes;
}

/** The proposed values, each above the value that it would replace. */
export function ProposalChanges({ proposal }: { proposal: SiteProposal }): ReactElement {
  const { t } = useTranslation(['places', 'common']);
  const { formatMeasurement } = useFormatters();
  const currentFields = proposal.site && getSiteFields(proposal.site, proposal.locale);
  const proposedFields = { ...currentFields, ...proposal.changes };

  function formatField(
    { lat, lng, maxDepthM, difficulty, ...texts }: SiteChanges,
    field: DisplayedField,
  ): string {
    const values = {
      ...texts,
      position: lat !== undefined && lng !== undefined && formatPosition({ lat, lng }),
      maxDepthM: maxDepthM && formatMeasurement(maxDepthM, 'length'),
      difficulty: difficulty && t(`difficulties.${difficulty}`),
    };
    return values[field] || t('common:states.unknown');
  }

  return (
    <View className="gap-3 rounded-control bg-inset p-3">
      {DISPLAYED_FIELDS.filter((field) => isChanged(proposal.changes, field)).map((field) => (
        <View key={field}>
          <Text variant="label" color="muted">
            {t(`fields.${field}`)}
          </Text>
          <Text color="title" selectable>
            {formatField(proposedFields, field)}
          </Text>
          {currentFields && (
            <Text variant="caption">
              {t('queue.currentValue', { value: formatField(currentFields, field) })}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
