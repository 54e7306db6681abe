import type { Course } from '@sumbi/core/places/resort';
import type { ResortSettings } from '@sumbi/core/resorts/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { joinFacts } from '../../lib/joinFacts';
import { CourseSheet } from './CourseSheet';

export function CoursesCard({ resort }: { resort: ResortSettings }): ReactElement {
  const { t } = useTranslation('resorts');
  const { formatMoney } = useFormatters();
  const [editor, setEditor] = useState<{ course: Course | null } | null>(null);
  return (
    <Card flush title={t('courses.title')}>
      {resort.courses.length === 0 && (
        <Text variant="caption" className="px-4">
          {t('courses.emptyHint')}
        </Text>
      )}
      {resort.courses.map((course) => (
        <ListRow
          key={course.id}
          icon="school-outline"
          title={course.name}
          subtitle={joinFacts([course.agency, formatMoney(course.priceMinor, course.currency)])}
          onPress={() => setEditor({ course })}
        />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('courses.add')}
        onPress={() => setEditor({ course: null })}
        className="px-4 pb-4 pt-2"
      />
      {editor && (
        <CourseSheet resort={resort} course={editor.course} onClose={() => setEditor(null)} />
      )}
    </Card>
  );
}
