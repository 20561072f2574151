import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { OptionSheet } from '../../../components/OptionSheet';
import { listRetainedMonths, toMonth } from '../../../domain/history';
import type { Company } from '../../../domain/models';
import { getCompanyDate } from '../../../domain/time';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatters } from '../../../hooks/useFormatters';

interface Props {
  company: Company;
  nowMs: number;
  /** Null is the current month. */
  month: string | null;
  onChange: (month: string | null) => void;
}

export function MonthPicker({
  company,
  nowMs,
  month,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const [sheet, openSheet] = useDisclosure();
  const today = getCompanyDate(company, nowMs);
  const currentMonth = toMonth(today);

  return (
    <>
      <Chip
        icon="calendar-month-outline"
        variant={month ? 'selected' : 'outlined'}
        label={month ? formatMonth(month) : t('history.jumpToMonth')}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        title={t('history.jumpToMonth')}
        options={listRetainedMonths(today, company.retentionDays).map(
          value => ({ value, label: formatMonth(value) }),
        )}
        value={month ?? currentMonth}
        onChange={value => onChange(value === currentMonth ? null : value)}
      />
    </>
  );
}
