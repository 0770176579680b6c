import { zodResolver } from '@hookform/resolvers/zod';
import {
  createTextSchema,
  findRecordEndProblem,
  floorToMinutes,
  getPastMidnightMs,
  LOG_HISTORY_DAY_COUNT,
  MAX_ACTIVITY_NOTE_LENGTH,
  MINUTE_MS,
  toIsoString,
  workingStateSchema,
  type WorkingState,
} from '@kilopost/domain';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createIssueTranslator } from '../../../i18n/createIssueTranslator';
import { useStores } from '../../../store/hooks/useStores';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

interface ActivityRecordValues {
  state: WorkingState;
  start: string;
  end: string;
  note: string;
}

const valuesSchema = z.object({
  state: workingStateSchema,
  start: z.string(),
  end: z.string(),
  note: z
    .string()
    .trim()
    .pipe(createTextSchema(MAX_ACTIVITY_NOTE_LENGTH).or(z.literal(''))),
});

export function useActivityRecordForm(
  prefill: Partial<ActivityRecordValues> | undefined,
): UseFormReturn<ActivityRecordValues> {
  const { t } = useTranslation();
  const { clock } = useStores().sync;
  const [defaultValues] = useState((): ActivityRecordValues => {
    const endMs = floorToMinutes(Date.parse(clock.getNow())) * MINUTE_MS;
    return {
      state: 'other_work',
      start: toIsoString(endMs - DEFAULT_DURATION_MS),
      end: toIsoString(endMs),
      note: '',
      ...prefill,
    };
  });

  const schema = valuesSchema.superRefine((values, context) => {
    const now = clock.getNow();
    const endProblem = findRecordEndProblem(values, now);
    if (endProblem) {
      const message = t(`workingState.record.errors.${endProblem}`);
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
    // The form could not show what an older record overrides.
    if (
      Date.parse(values.start) < getPastMidnightMs(now, LOG_HISTORY_DAY_COUNT)
    ) {
      const message = t('workingState.record.errors.tooOld', {
        dayCount: LOG_HISTORY_DAY_COUNT,
      });
      context.addIssue({ code: 'custom', path: ['start'], message });
    }
  });

  return useForm({
    resolver: zodResolver(schema, { error: createIssueTranslator(t) }),
    defaultValues,
  });
}
