import { DATE_ORDERS, type CsvOptions, type CsvQuestion } from '@sumbi/core/logFiles/logFile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { PillGroup } from '../../../components/PillGroup';
import { useFormatters } from '../../../hooks/useFormatters';

interface FileQuestionProps {
  question: CsvQuestion;
  onAnswer(options: CsvOptions): void;
}

export function FileQuestion({ question, onAnswer }: FileQuestionProps): ReactElement {
  const { t } = useTranslation('logFiles');
  const { formatDate } = useFormatters();
  switch (question.kind) {
    case 'missing_columns': {
      const fields = question.fields.map((field) => t(`fields.${field}`)).join(', ');
      return <Notice tone="warning" message={t('columns.missing', { fields })} />;
    }
    case 'encoding':
      return (
        <>
          <Notice icon="translate" message={t('files.encodingQuestion')} />
          <View className="-mx-4">
            {question.choices.map((choice) => (
              <ListRow
                key={choice.encoding}
                title={choice.example}
                subtitle={t(`encodings.${choice.encoding}`)}
                onPress={() => onAnswer({ encoding: choice.encoding })}
              />
            ))}
          </View>
        </>
      );
    case 'date_order':
      return (
        <PillGroup
          label={t('files.dateOrderQuestion', { value: question.value })}
          options={DATE_ORDERS.flatMap((order) => {
            const date = question.dates[order];
            return date ? { value: order, label: formatDate(date) } : [];
          })}
          value={null}
          onChange={(dateOrder) => onAnswer({ dateOrder })}
        />
      );
  }
}
