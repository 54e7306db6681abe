import { ENROLLMENT_STATES, type Enrollment } from '@sumbi/core/training/enrollment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillGroup } from '../../components/PillGroup';
import { QueryContent } from '../../components/states/QueryContent';
import { useEnrollment, useSetEnrollmentState } from './enrollmentQueries';

export function EnrollmentStatePills({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation('training');
  const update = useSetEnrollmentState(enrollment.id);
  return (
    <PillGroup
      label={t('courses.progress')}
      options={ENROLLMENT_STATES.map((state) => ({ value: state, label: t(`states.${state}`) }))}
      value={update.isPending ? update.variables : enrollment.state}
      onChange={(state) => update.mutate(state)}
    />
  );
}

/** Lets an operator advance the enrollment of a booking. */
export function EnrollmentControl({ enrollmentId }: { enrollmentId: string }): ReactElement {
  return (
    <QueryContent query={useEnrollment(enrollmentId)}>
      {(enrollment) => <EnrollmentStatePills enrollment={enrollment} />}
    </QueryContent>
  );
}
