import type { Enrollment } from '@sumbi/core/training/enrollment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Avatar } from '../../components/media/Avatar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../lib/joinFacts';
import { useOperatedResort } from '../resorts/useOperatedResort';
import { EnrollmentStatePills } from './EnrollmentControl';
import { useEnrollments } from './enrollmentQueries';

function StudentCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={enrollment.student} size={44} />
        <View className="flex-1">
          <Text variant="strong">{enrollment.student.displayName}</Text>
          <Text variant="caption">
            {joinFacts([enrollment.courseName, formatDate(enrollment.createdAt)])}
          </Text>
        </View>
      </View>
      {/* The key resets the pending state when the row is recycled. */}
      <EnrollmentStatePills key={enrollment.id} enrollment={enrollment} />
    </Card>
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
