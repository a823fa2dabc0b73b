import type { ReactElement } from 'react';

import type { PendingDraft } from '@/src/forms/records/recordDraft';
import type { RecordValues } from '@/src/forms/records/recordValues';
import { formatDate } from '@/src/models/dates';
import { MAX_TEXT_LENGTH } from '@/src/models/logEntry';

import { ActionButton } from '../controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '../controls/ButtonRow';
import { ConfirmedActionButton } from '../dialogs/ConfirmedActionButton';
import { StatusCard } from '../feedback/StatusCard';

const TEXT_BY_KIND: Record<PendingDraft['kind'], { title: string; resumeLabel: string }> = {
  new: { title: 'Unfinished record', resumeLabel: 'Continue' },
  edit: { title: 'Unsaved changes', resumeLabel: 'Continue' },
  orphan: { title: 'Changes to a record that is no longer listed', resumeLabel: 'Add it again' },
};

interface DraftCardProps extends PendingDraft {
  onResume: () => void;
  /** Called after the user has confirmed. */
  onDiscard: () => void;
}

function describeValues({ date, holding, field, products }: RecordValues): string {
  return [formatDate(date), holding || field, products[0].product]
    .map((text) => text.trim().slice(0, MAX_TEXT_LENGTH))
    .filter(Boolean)
    .join(' · ');
}

export function DraftCard({ draft, kind, onResume, onDiscard }: DraftCardProps): ReactElement {
  const { title, resumeLabel } = TEXT_BY_KIND[kind];
  return (
    <StatusCard tone="warning" icon="pencil-outline" title={title} message={describeValues(draft.values)}>
      <ButtonRow>
        <ConfirmedActionButton
          label="Discard"
          variant="secondary"
          dialog={{
            title: 'Discard this draft?',
            message: kind === 'edit' ? 'The saved record stays as it was.' : 'What you typed will be lost.',
            confirmLabel: 'Discard draft',
          }}
          onConfirm={onDiscard}
          style={rowButtonStyle}
        />
        <ActionButton label={resumeLabel} onPress={onResume} style={rowButtonStyle} />
      </ButtonRow>
    </StatusCard>
  );
}
