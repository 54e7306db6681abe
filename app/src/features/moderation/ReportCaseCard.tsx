import type { MediaRef } from '@sumbi/core/media/mediaRef';
import type { ReportCase } from '@sumbi/core/moderation/endpoints';
import { listReportDecisions, type ReportDecision } from '@sumbi/core/moderation/report';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MediaImage } from '../../components/media/MediaImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { routes } from '../../config/routes';
import { MemberRow } from '../members/MemberRow';
import { ActionCredit } from './ActionCredit';

const THUMBNAIL_SIZE = 88;

interface ReportCaseCardProps {
  reportCase: ReportCase;
  canDecide: boolean;
  onDecide(decision: ReportDecision): void;
  onOpenImage(image: MediaRef): void;
}

function ReportedContent({
  reportCase,
  onOpenImage,
}: Pick<ReportCaseCardProps, 'reportCase' | 'onOpenImage'>): ReactElement {
  const { author, text, media, targetType, targetId } = reportCase;
  const { t } = useTranslation('moderation');
  const openPost = (): void => router.push(routes.post(targetId));
  return (
    <View className="overflow-hidden rounded-control border border-border bg-inset py-1">
      <MemberRow
        member={author}
        trailing={
          targetType === 'post' ? (
            <IconButton icon="open-in-new" label={t('cases.openPost')} onPress={openPost} />
          ) : null
        }
      />
      {text !== '' && (
        <Text selectable className="px-4 pb-2.5">
          {text}
        </Text>
      )}
      {media.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-3">
          {media.map((item, index) => (
            <Touchable
              key={item.key}
              aria-label={t('cases.openAttachment', { position: index + 1 })}
              onPress={() => (item.kind === 'video' ? openPost() : onOpenImage(item))}
              className="overflow-hidden rounded-xl"
            >
              <MediaImage
                isPrivate
                media={item}
                width={THUMBNAIL_SIZE}
                style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
              />
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

export function ReportCaseCard(props: ReportCaseCardProps): ReactElement {
  const { reportCase, canDecide, onDecide, onOpenImage } = props;
  const { isHidden, lastAction } = reportCase;
  const { t } = useTranslation('moderation');
  return (
    <Card testID="report-case">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="heading" className="grow">
          {t(`targets.${reportCase.targetType}`)}
        </Text>
        {isHidden && <Badge tone="warning" icon="eye-off-outline" label={t('cases.hidden')} />}
        <Badge
          tone={reportCase.isOpen ? 'danger' : 'neutral'}
          label={t('cases.reportCount', { count: reportCase.reportCount })}
        />
      </View>
      <ReportedContent reportCase={reportCase} onOpenImage={onOpenImage} />
      <View className="gap-1.5">
        {reportCase.reports.map(({ id, reason, note }) => (
          <View key={id} className="flex-row items-center gap-2">
            <Icon name="flag-outline" size={18} color="muted" />
            <Text variant="caption" color="body" className="flex-1">
              <Text variant="label">{t(`reasons.${reason}`)}</Text>
              {note !== '' && ` · ${note}`}
            </Text>
          </View>
        ))}
      </View>
      {lastAction && <ActionCredit action={lastAction} />}
      <View className="flex-row gap-2">
        {listReportDecisions(reportCase).map((decision) => (
          <Button
            key={decision}
            variant={decision === 'hide' ? 'danger' : 'secondary'}
            label={t(
              decision === 'hide' && isHidden ? 'decisions.keepHidden' : `decisions.${decision}`,
            )}
            disabled={!canDecide}
            onPress={() => onDecide(decision)}
            className="flex-1"
          />
        ))}
      </View>
    </Card>
  );
}
