import type { ImportAction, PlanEntry } from '@sumbi/core/logFiles/review/planImport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../components/tones';
import { joinFacts } from '../../../lib/joinFacts';
import { usePreference } from '../../../stores/preferenceStore';
import { DiveFigures } from '../../logbook/DiveFigures';
import { useDiveTexts } from '../../logbook/useDiveTexts';
import { describeProblem } from './importTexts';
import { describeIssues, getFieldLabel } from './repairValues';

const ACTION_TONES: Record<PlanEntry['action'], Tone> = {
  add: 'success',
  merge: 'accent',
  skip: 'neutral',
  repair: 'danger',
};

function MatchedDive({ kind, fields, isLogged }: NonNullable<PlanEntry['match']>): ReactElement {
  const { t } = useTranslation('logFiles');
  const { formatStart, formatPlace } = useDiveTexts();
  return (
    <View className="gap-1 rounded-control border border-border bg-inset p-3">
      <Text variant="label" color="accent">
        {joinFacts([t(`matches.${kind}`), t(isLogged ? 'matches.inLog' : 'matches.inImport')])}
      </Text>
      <Text variant="caption">
        {joinFacts([formatStart(fields), formatPlace(fields), fields.computerModel])}
      </Text>
      <DiveFigures fields={fields} />
    </View>
  );
}

interface EntryCardProps {
  entry: PlanEntry;
  onChoose(action: ImportAction): void;
  onRepair(): void;
}

/** One dive of the preview, with what will happen to it and why. */
export function EntryCard({ entry, onChoose, onRepair }: EntryCardProps): ReactElement {
  const { dive, match, choices, action } = entry;
  const { date, entryTime, maxDepthM, bottomMin, waterTempC, computerModel } = dive.fields;
  const { t } = useTranslation('logFiles');
  const { formatTitle, formatStart } = useDiveTexts();
  const units = usePreference('units');
  return (
    <Card testID="import-entry">
      <View>
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={2} className="flex-1">
            {formatTitle(dive.fields)}
          </Text>
          <Badge label={t(`outcomes.${action}`)} tone={ACTION_TONES[action]} />
        </View>
        <Text variant="caption">
          {joinFacts([
            dive.diveNo !== null && `#${dive.diveNo}`,
            date && formatStart({ date, entryTime }),
            match && computerModel,
          ])}
        </Text>
      </View>
      <DiveFigures
        fields={{
          maxDepthM: maxDepthM ?? undefined,
          bottomMin: bottomMin ?? undefined,
          waterTempC,
        }}
        hasProfile={dive.profile !== null}
      />
      {dive.problems.length > 0 && (
        <Text variant="caption" color="warning">
          {dive.problems.map(describeProblem).join('\n')}
        </Text>
      )}
      {match && <MatchedDive {...match} />}
      {choices.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('choices.label')}
          className="-my-1 flex-row flex-wrap gap-x-2"
        >
          {choices.map((choice) => (
            <Pill
              key={choice}
              role="radio"
              label={t(choice === 'add' && match ? 'choices.keepBoth' : `choices.${choice}`)}
              selected={choice === action}
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      )}
      {action === 'repair' && (
        <>
          <Text variant="caption" color="danger">
            {[...describeIssues(dive.issues, units)]
              .map(([name, message]) => `${getFieldLabel(name)}: ${message}`)
              .join('\n')}
          </Text>
          <Button
            variant="secondary"
            icon="wrench-outline"
            label={t('repair.action')}
            onPress={onRepair}
          />
        </>
      )}
    </Card>
  );
}
