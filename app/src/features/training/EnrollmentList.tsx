import { getPlaceName } from '@sumbi/core/places/placeName';
import type { Enrollment, EnrollmentState } from '@sumbi/core/training/enrollment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PagedList } from '../../components/layout/PagedList';
import { Avatar } from '../../components/media/Avatar';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { routes } from '../../config/routes';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import { openTab } from '../../lib/navigation';
import { useOperatedResort } from '../resorts/useOperatedResort';
import { EnrollmentStatePills } from './EnrollmentControl';
import { useEnrollments } from './useEnrollments';

const STATE_TONES: Record<EnrollmentState, Tone> = {
  enrolled: 'accent',
  in_progress: 'warning',
  passed: 'success',
};

function CourseCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation('training');
  const { courseName, agency, state } = enrollment;
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon="school-outline" size={44} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{courseName}</Text>
          <Text variant="caption">{`${agency} · ${getPlaceName(enrollment.resort, useLocale())}`}</Text>
          <Badge tone={STATE_TONES[state]} label={t(`states.${state}`)} />
        </View>
      </View>
      {state === 'passed' && (
        <Button
          variant="secondary"
          label={t('licenses.add')}
          onPress={() =>
            router.push({ pathname: routes.newLicense, params: { agency, level: courseName } })
          }
        />
      )}
    </Card>
  );
}

function StudentCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={enrollment.student} size={44} />
        <View className="flex-1">
          <Text variant="strong">{enrollment.student.displayName}</Text>
          <Text variant="caption">{`${enrollment.courseName} · ${formatDate(enrollment.createdAt)}`}</Text>
        </View>
      </View>
      {/* The key resets the pending state when the row is recycled. */}
      <EnrollmentStatePills key={enrollment.id} enrollment={enrollment} />
    </Card>
  );
}

export function CourseList(): ReactElement {
  const { t } = useTranslation('training');
  return (
    <PagedList
      query={useEnrollments()}
      getKey={(enrollment) => enrollment.id}
      renderItem={(enrollment) => <CourseCard enrollment={enrollment} />}
      emptyState={{
        icon: 'school-outline',
        title: t('courses.emptyTitle'),
        hint: t('courses.emptyHint'),
        action: { label: t('courses.findResort'), onPress: () => openTab(routes.map) },
      }}
    />
  );
}

export function StudentList(): ReactElement {
  const { t } = useTranslation('training');
  const { resortId, picker } = useOperatedResort();
  return (
    <PagedList
      query={useEnrollments(resortId)}
      header={picker}
      getKey={(enrollment) => enrollment.id}
      renderItem={(enrollment) => <StudentCard enrollment={enrollment} />}
      emptyState={{
        icon: 'account-school-outline',
        title: t('students.emptyTitle'),
        hint: t('students.emptyHint'),
      }}
    />
  );
}
