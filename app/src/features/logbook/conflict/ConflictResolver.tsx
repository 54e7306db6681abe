import { getDefaultChoices, listDifferences, mergeFields } from '@sumbi/core/dives/conflict';
import type { DiveFields } from '@sumbi/core/dives/dive';
import type { LocalDive } from '@sumbi/core/dives/localDive';
import type { DiveVersion } from '@sumbi/core/dives/sync';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Text } from '../../../components/Text';
import { playSuccessHaptic } from '../../../services/haptics';
import { FactCard } from '../detail/FactCard';
import { FIELD_ICONS } from '../fieldIcons';
import type { DiveContent, Logbook } from '../sync/logbook';
import { useDiveTexts } from '../useDiveTexts';
import { DifferenceCard } from './DifferenceCard';
import { FieldValue } from './FieldValue';

interface ConflictProps {
  dive: LocalDive;
  serverCopy: DiveVersion;
  onResolve(content: DiveContent): void;
}

function ConflictIntro({
  fields,
  explanation,
}: {
  fields: DiveFields;
  explanation: string;
}): ReactElement {
  const { formatTitle, formatStart } = useDiveTexts();
  return (
    <View className="px-1">
      <Text variant="title">{formatTitle(fields)}</Text>
      <Text variant="caption">{formatStart(fields)}</Text>
      <Text className="mt-2">{explanation}</Text>
    </View>
  );
}

function EditConflict({ dive, serverCopy, onResolve }: ConflictProps): ReactElement {
  const { t } = useTranslation('logbook');
  const versions = { local: dive.fields, server: serverCopy.fields };
  const differences = listDifferences(versions.local, versions.server, dive.baseFields);
  const [choices, setChoices] = useState(() => getDefaultChoices(differences));
  const footer = (
    <Button
      icon="check"
      label={t('conflict.keepSelected')}
      disabled={differences.some(({ group }) => !choices[group])}
      onPress={() =>
        onResolve({ ...dive, fields: mergeFields(versions.local, versions.server, choices) })
      }
    />
  );
  return (
    <ScrollContent footer={footer}>
      <ConflictIntro fields={dive.fields} explanation={t('conflict.bothEdited')} />
      {differences.map((difference) => (
        <DifferenceCard
          key={difference.group}
          difference={difference}
          versions={versions}
          choice={choices[difference.group]}
          onChoose={(choice) => setChoices({ ...choices, [difference.group]: choice })}
        />
      ))}
      <View className="gap-2">
        <Button
          variant="secondary"
          icon="cellphone"
          label={t('conflict.keepLocal')}
          onPress={() => onResolve(dive)}
        />
        <Button
          variant="secondary"
          icon="cloud-outline"
          label={t('conflict.keepServer')}
          onPress={() => onResolve(serverCopy)}
        />
      </View>
    </ScrollContent>
  );
}

function DeletionConflict({ dive, serverCopy, onResolve }: ConflictProps): ReactElement {
  const { t } = useTranslation(['logbook', 'common']);
  const [deleted, edited] = dive.deletedAt ? [dive, serverCopy] : [serverCopy, dive];
  const changes = listDifferences(deleted.fields, edited.fields, null).map(({ group }) => ({
    icon: FIELD_ICONS[group],
    label: t(`fields.${group}`),
    value: (
      <>
        <FieldValue isReplaced group={group} fields={deleted.fields} />
        <FieldValue group={group} fields={edited.fields} />
      </>
    ),
    isWide: true,
  }));
  const footer = (
    <View className="flex-row gap-3">
      <Button
        variant="danger"
        label={t('common:actions.delete')}
        onPress={() => onResolve({ fields: edited.fields, deletedAt: deleted.deletedAt })}
      />
      <Button
        label={t('conflict.keepEdited')}
        onPress={() => onResolve(edited)}
        className="flex-1"
      />
    </View>
  );
  return (
    <ScrollContent footer={footer}>
      <ConflictIntro
        fields={edited.fields}
        explanation={t(dive.deletedAt ? 'conflict.deletedHere' : 'conflict.deletedElsewhere')}
      />
      <FactCard title={t('conflict.edits')} facts={changes} />
    </ScrollContent>
  );
}

interface ConflictResolverProps extends Omit<ConflictProps, 'onResolve'> {
  logbook: Logbook;
  onResolved(): void;
}

export function ConflictResolver({
  logbook,
  dive,
  serverCopy,
  onResolved,
}: ConflictResolverProps): ReactElement {
  const resolution = useMutation({
    mutationFn: (content: DiveContent) =>
      logbook.resolveConflict(dive.id, serverCopy.updatedAt, content),
    onSuccess() {
      // The conflict stays open if a newer version arrived meanwhile.
      if (logbook.store.getState().divesById.get(dive.id)?.serverCopy) return;
      playSuccessHaptic();
      onResolved();
    },
  });

  function resolveOnce(content: DiveContent): void {
    if (!resolution.isPending) resolution.mutate(content);
  }

  const isDeletedOnOneSide = (dive.deletedAt === null) !== (serverCopy.deletedAt === null);
  const Conflict = isDeletedOnOneSide ? DeletionConflict : EditConflict;
  return <Conflict dive={dive} serverCopy={serverCopy} onResolve={resolveOnce} />;
}
