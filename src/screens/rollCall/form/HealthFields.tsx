import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { FieldError } from '../../../components/FieldError';
import { ListCard } from '../../../components/ListCard';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { HEALTH_QUESTIONS, type HealthQuestion } from '../../../domain/health';
import { useFontScale } from '../../../hooks/useFontScale';
import { SPACING } from '../../../theme/metrics';
import { useFormField } from './useFormField';

const MIN_QUESTION_WIDTH = 110;

function HealthField({ question }: { question: HealthQuestion }): ReactElement {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { value, error, onChange } = useFormField(question);
  const label = t(`health.question.${question}`);
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];

  /** The keyboard of the odometer field would cover the remaining questions. */
  function handleAnswer(answer: boolean): void {
    Keyboard.dismiss();
    onChange(answer);
  }

  return (
    <>
      <Row isWrapping style={styles.row}>
        <Text
          variant="bodyStrong"
          style={[
            styles.question,
            { flexBasis: MIN_QUESTION_WIDTH * fontScale },
          ]}
        >
          {label}
        </Text>
        <SegmentedControl
          label={label}
          options={options}
          value={value}
          onChange={handleAnswer}
        />
      </Row>
      <FieldError message={error} />
    </>
  );
}

export function HealthFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('health.title')} />
      <ListCard>
        {HEALTH_QUESTIONS.map(question => (
          <HealthField key={question} question={question} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.xs, paddingVertical: SPACING.xs + 2 },
  question: { flexGrow: 1 },
});
