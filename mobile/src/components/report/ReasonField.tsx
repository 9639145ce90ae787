import { REPORT_REASONS, type ReportReason } from '@wayside/core';
import type { ReactNode } from 'react';
import { REPORT_REASON_TEXT } from '../../utils/reportText';
import { RowGroup } from '../common/RowGroup';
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
      <RowGroup>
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
      </RowGroup>
    </Field>
  );
}
