import { getPlaceName } from '@sumbi/core/places/placeName';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/layout/ItemList';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { useLocale } from '../../../hooks/useLocale';
import { joinFacts } from '../../../lib/joinFacts';
import { useDiveTexts } from '../../logbook/useDiveTexts';
import type { ImportReview } from './useImportReview';

function SiteLinkList({ review }: { review: ImportReview }): ReactElement {
  const { t } = useTranslation(['logFiles', 'logbook']);
  const locale = useLocale();
  const { formatTitle } = useDiveTexts();
  return (
    <ItemList
      data={review.siteLinks}
      getKey={({ placeKey }) => placeKey}
      header={
        <Text variant="caption" className="px-1">
          {t('siteLinks.hint')}
        </Text>
      }
      renderItem={({ placeKey, site, fields, diveCount, isNearby, isAccepted }) => (
        <View className="px-1">
          <SwitchRow
            label={[...new Set([formatTitle(fields), getPlaceName(site, locale)])].join(' → ')}
            hint={joinFacts([
              t('logbook:diveCount', { count: diveCount }),
              t(isNearby ? 'siteLinks.nearby' : 'siteLinks.sameName'),
            ])}
            value={isAccepted}
            onChange={(value) => review.chooseSiteLink(placeKey, value)}
          />
        </View>
      )}
    />
  );
}

/** Offers to continue the file's numbering and to link its places to catalogue sites. */
export function ImportOptionsCard({ review }: { review: ImportReview }): ReactElement | null {
  const { numbering, siteLinks } = review;
  const { t } = useTranslation('logFiles');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!numbering && siteLinks.length === 0) return null;
  const linkedCount = siteLinks.filter(({ isAccepted }) => isAccepted).length;
  return (
    <Card flush className="py-1">
      {numbering && (
        <View className="px-4 py-2">
          <SwitchRow
            label={t('numbering.label')}
            hint={t('numbering.hint', { kept: numbering.keptDiveNo, next: numbering.nextDiveNo })}
            value={numbering.isAccepted}
            onChange={review.chooseNumbering}
          />
        </View>
      )}
      {siteLinks.length > 0 && (
        <ListRow
          icon="map-marker-outline"
          title={t('siteLinks.title')}
          subtitle={t('siteLinks.summary', { linked: linkedCount, total: siteLinks.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        title={t('siteLinks.title')}
        contentLayout="fill"
        onClose={() => setIsSheetOpen(false)}
      >
        <SiteLinkList review={review} />
      </Sheet>
    </Card>
  );
}
