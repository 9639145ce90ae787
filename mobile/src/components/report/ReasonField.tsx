import { REPORT_REASONS, type ReportReason } from '@wayside/core';
import type { ReactNode } from 'react';
import { REPORT_REASON_TEXT } from '../../utils/reportText';
import { Card } from '../common/Card';
import { DividedList } from '../common/DividedList';
import { Field } from '../common/Field';
import type { IconName } from '../common/Icon';
import { RadioRow } from '../common/RadioRow';

const REASON_ICONS: Record<ReportReason, IconName> = {
  incorrect: 'pencil-outline',
  unsafe: 'alert-outline',
  private: 'home-lock',
  duplicate: 'content-copy',
  inappropriate: 'cancel',
};

interface ReasonFieldProps {
  value: ReportReason | undefined;
  error: string | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonField({ value, error, onChange }: ReasonFieldProps): ReactNode {
  return (
    <Field label="What’s wrong?" error={error}>
      <Card>
        <DividedList>
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              {...REPORT_REASON_TEXT[reason]}
              icon={REASON_ICONS[reason]}
              isSelected={reason === value}
              onPress={() => onChange(reason)}
              testID={`report-reason-${reason}`}
            />
          ))}
        </DividedList>
      </Card>
    </Field>
  );
}
