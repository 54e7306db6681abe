import type { BookingInput } from '@sumbi/core/bookings/booking';
import type { Course } from '@sumbi/core/places/resort';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinFacts } from '../../../lib/joinFacts';
import { CoursePrice } from '../CoursePrice';

/** The optional course of the surrounding FormProvider, with its price for the party. */
export function CourseField({ courses }: { courses: Course[] }): ReactElement {
  const { t } = useTranslation('bookings');
  const { formatMoney } = useFormatters();
  const { value: courseId, onChange: setCourseId } = useController<BookingInput, 'courseId'>({
    name: 'courseId',
  }).field;
  const divers = useWatch<BookingInput, 'divers'>({ name: 'divers' });
  const selectedCourse = courses.find((course) => course.id === courseId);
  return (
    <Card title={t('course.title')}>
      <View role="radiogroup" aria-label={t('course.title')}>
        <CheckRow
          role="radio"
          title={t('course.none')}
          checked={courseId === null}
          onPress={() => setCourseId(null)}
        />
        {courses.map(({ id, name, agency, priceMinor, currency }) => (
          <CheckRow
            key={id}
            role="radio"
            title={name}
            subtitle={joinFacts([agency, formatMoney(priceMinor, currency)])}
            checked={id === courseId}
            onPress={() => setCourseId(id)}
          />
        ))}
      </View>
      {selectedCourse && <CoursePrice course={selectedCourse} divers={divers} />}
    </Card>
  );
}
