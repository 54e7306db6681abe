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
import { Text } from '../../components/Text';
import type { Tone } from '../../components/tones';
import { routes } from '../../config/routes';
import { useLocale } from '../../hooks/useLocale';
import { joinFacts } from '../../lib/joinFacts';
import { openTab } from '../../lib/navigation';
import { useEnrollments } from './enrollmentQueries';

const STATE_TONES: Record<EnrollmentState, Tone> = {
  enrolled: 'accent',
  in_progress: 'warning',
  passed: 'success',
};

function CourseCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation('training');
  const locale = useLocale();
  const { courseName, agency, state } = enrollment;
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconTile icon="school-outline" size={44} />
        <View className="flex-1 gap-1">
          <Text variant="strong">{courseName}</Text>
          <Text variant="caption">
            {joinFacts([agency, getPlaceName(enrollment.resort, locale)])}
          </Text>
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
